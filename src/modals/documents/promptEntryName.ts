import { getErrorMessage } from '@/api/errors';
import { i18n } from '@/i18n';

import { promptText } from '../promptText';

type Options = {
  title: string;
  message?: string;
  initialValue?: string;
  confirmLabel?: string;
  maxLength: number;
  saveName: (name: string) => Promise<unknown>;
};

/** Asks for a name and saves it. If that fails, asks again with the reason and the typed name. */
export async function promptEntryName(options: Options): Promise<void> {
  const { saveName, ...promptOptions } = options;
  const name = await promptText({ ...promptOptions, label: i18n.t('documents:nameLabel') });
  if (name === undefined) return;
  try {
    await saveName(name);
  } catch (error) {
    await promptEntryName({ ...options, initialValue: name, message: getErrorMessage(error) });
  }
}
