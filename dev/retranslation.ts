import type { PostProcessorModule } from 'i18next';

import { i18n } from '@/i18n';

/** The `t` call that produced each English text. */
const callsByText = new Map<string, { key: string | string[]; options: Record<string, unknown> }>();

const callRecorder: PostProcessorModule = {
  type: 'postProcessor',
  name: 'callRecorder',
  process(text, key, options) {
    if (i18n.language === 'en') callsByText.set(text, { key, options });
    return text;
  },
};

export function recordTranslations(): void {
  i18n.use(callRecorder).options.postProcess = callRecorder.name;
}

function retranslateText(text: string): string {
  const call = callsByText.get(text);
  if (!call) return text;
  // An interpolated value can be a translation too.
  const options = Object.entries(call.options).map(([name, value]) => [
    name,
    typeof value === 'string' && value !== text ? retranslateText(value) : value,
  ]);
  return String(i18n.t(call.key, { ...Object.fromEntries(options), lng: i18n.language, defaultValue: text }));
}

/** A sheet, toast or error keeps the language in which it appeared. This translates its text to the current one. */
export function retranslatePage(): void {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) walker.currentNode.nodeValue = retranslateText(walker.currentNode.nodeValue ?? '');
}
