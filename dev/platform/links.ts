import type { LinkAdapter } from '@/platform/links';

export function createBrowserLinkAdapter(): LinkAdapter {
  return {
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
    openSettings: async () => window.alert("Change this permission in the browser's site settings."),
  };
}
