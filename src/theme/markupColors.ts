/** The pen colors. They become part of the photo, so they do not follow the color scheme. */
export const MARKUP_COLORS = [
  { name: 'red', value: '#FF3B4E' },
  { name: 'yellow', value: '#FFD60A' },
  { name: 'blue', value: '#2F8CFF' },
  { name: 'white', value: '#FFFFFF' },
] as const;
