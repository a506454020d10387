import { Platform, type TextStyle } from 'react-native';

import type { TextBlock, TextFormat } from '@/lib/richText/parseBlocks';

import type { ColorScheme, Palette } from './colors';
import { FONT_FAMILIES, TYPE_SCALE } from './typography';

const { fontSize, lineHeight } = TYPE_SCALE.reading;

/** The editor's document. A WebView cannot use the fonts that the app loads, so it has the system font. */
export function buildEditorCss(options: {
  colors: Palette;
  scheme: ColorScheme;
  fontScale: number;
  placeholder: string;
}): string {
  const { colors, scheme, fontScale, placeholder } = options;
  // #root scrolls in place of tentap's own container, so that the document is only as tall as its content.
  return `
    html { color-scheme: ${scheme}; background: ${colors.surface}; }
    #root { position: absolute; inset: 0; overflow-y: auto; }
    body #root > div:nth-of-type(1) { position: static; height: auto; overflow: visible; }
    body #root div .ProseMirror { box-sizing: border-box; min-height: 96px; padding: 4px 16px 8px; }
    body #root div .ProseMirror-focused { min-height: 100vh; }
    .ProseMirror {
      font: ${fontSize * fontScale}px/${lineHeight / fontSize} -apple-system, Roboto, sans-serif;
      color: ${colors.foreground};
      caret-color: ${colors.link};
      overflow-wrap: anywhere;
    }
    .ProseMirror > :first-child { margin-top: 0; }
    p, ul, ol, blockquote { margin: 0 0 8px; }
    h1, h2, h3, h4, h5, h6 { margin: 10px 0 2px; font-size: 1em; font-weight: 600; }
    h1, h2 { font-size: 1.125em; }
    strong { font-weight: 600; }
    ul, ol { padding-inline-start: 1.375em; }
    li p, li ul, li ol { margin: 0; }
    ::selection { color: ${colors.foreground}; background: ${colors.primary}55; }
    a { color: ${colors.link}; }
    code { background: ${colors.fill}; }
    blockquote { padding-inline-start: 12px; border-inline-start: 3px solid ${colors.border}; }
    .ProseMirror ul[data-type="taskList"] li > label > input {
      width: 1.125em; height: 1.125em; margin: 0; padding: 0; vertical-align: -0.2em; accent-color: ${colors.primary};
    }
    li[data-checked="true"] > div > p { color: ${colors['foreground-muted']}; }
    .highlight-background { background: ${colors['blue-tint']} !important; }
    :is(
      .ProseMirror > p.is-empty:first-child,
      :is(h1, h2, h3) + p.is-empty,
      :is(h1, h2, h3) + ul > li:only-child > p:has(> .ProseMirror-trailingBreak:only-child)
    )::before {
      content: ${JSON.stringify(placeholder)};
      color: ${colors['foreground-muted']};
      position: absolute;
      pointer-events: none;
    }
  `;
}

const HEADING_STYLE = { fontFamily: FONT_FAMILIES.semibold, marginTop: 2, marginBottom: 2 };

/** The native reader, with the same measurements as the editor. */
export const READER_TEXT_STYLES: Record<TextBlock['type'], TextStyle> = {
  paragraph: {},
  heading: HEADING_STYLE,
  largeHeading: { ...HEADING_STYLE, fontSize: 18, lineHeight: 27 },
};

function getDecorationLine({ isUnderlined, isStruck, href }: TextFormat): TextStyle['textDecorationLine'] {
  if (isUnderlined || href) return isStruck ? 'underline line-through' : 'underline';
  return isStruck ? 'line-through' : 'none';
}

export function buildRunStyle(format: TextFormat, colors: Palette): TextStyle {
  const { isBold, isItalic, isCode } = format;
  return {
    textDecorationLine: getDecorationLine(format),
    ...(isBold && { fontFamily: FONT_FAMILIES.semibold }),
    // The app loads no italic Inter, and iOS does not synthesize one.
    ...(isItalic && { fontFamily: 'System', fontStyle: 'italic', fontWeight: isBold ? '600' : 'normal' }),
    ...(isCode && {
      fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
      backgroundColor: colors.fill,
    }),
  };
}
