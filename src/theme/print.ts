import { PALETTES } from './colors';

const colors = PALETTES.light;

/** A document on paper, which is light in both schemes. */
export const PRINT_CSS = `
  @page { margin: 40pt; }
  body { margin: 0; font: 11pt/1.5 -apple-system, Roboto, sans-serif; color: ${colors.foreground}; overflow-wrap: anywhere; }
  header { margin-bottom: 14pt; padding-bottom: 10pt; border-bottom: 1pt solid ${colors.border}; }
  header small { font-weight: 600; color: ${colors.link}; }
  header h1 { margin: 0 0 6pt; font-size: 18pt; }
  table { border-spacing: 0; }
  th { padding-inline-end: 14pt; font-weight: 400; text-align: start; vertical-align: top; white-space: nowrap; }
  th, figcaption { color: ${colors['foreground-muted']}; }
  h1, h2, h3, h4, h5, h6 { margin: 12pt 0 2pt; font-size: 12pt; break-after: avoid; }
  p, ul, ol { margin: 0 0 6pt; }
  li p { margin: 0; }
  a { color: ${colors.link}; }
  li[data-checked="false"] { list-style-type: "☐ "; }
  li[data-checked="true"] { list-style-type: "☑ "; }
  figure { display: inline-block; width: 48%; margin: 10pt 1% 0; vertical-align: top; break-inside: avoid; }
  img { max-width: 100%; max-height: 260pt; border-radius: 6pt; }
  figcaption { font-size: 9pt; }
`;
