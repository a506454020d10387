import type { ViewStyle } from 'react-native';

export const HOUR_TIMES = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);
export const HOUR_HEIGHT = 54;
/** The width of the hour labels beside the day columns. */
export const GUTTER_WIDTH = 44;

export function getMinuteOffset(minuteOfDay: number): number {
  return (minuteOfDay / 60) * HOUR_HEIGHT;
}

/** `offset` and `width` are fractions of the parent's width. */
export function getHorizontalStyle(offset: number, width: number): ViewStyle {
  return { position: 'absolute', start: `${offset * 100}%`, width: `${width * 100}%` };
}
