import { Platform } from 'react-native';

import { FONT_FAMILIES } from '@/theme/typography';

const HANGUL_RANGE = 'U+3131-318E, U+AC00-D7A3';
const BOLD_FONT_NAMES = ['Apple SD Gothic Neo Bold', 'Noto Sans CJK KR Bold', 'Malgun Gothic Bold'];

/** A browser falls back to regular Hangul for every Inter family, and breaks Korean lines inside words. */
export function applyBrowserHangulStyle(): void {
  if (Platform.OS !== 'web') return;
  const source = BOLD_FONT_NAMES.map((name) => `local("${name}")`).join(', ');
  for (const family of [FONT_FAMILIES.semibold, FONT_FAMILIES.bold]) {
    new FontFace(family, source, { unicodeRange: HANGUL_RANGE }).load().then(
      (fontFace) => document.fonts.add(fontFace),
      () => console.info(`No bold Korean font is installed for family=${family}`),
    );
  }
  document.body.style.wordBreak = 'keep-all';
}
