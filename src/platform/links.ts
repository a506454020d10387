import * as Linking from 'expo-linking';

export interface LinkAdapter {
  /** Opens an https:, tel:, sms: or mailto: URL. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

export function createLinkAdapter(): LinkAdapter {
  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSettings: () => Linking.openSettings(),
  };
}
