import type { ColorName, Tone } from '@/theme/colors';

export const CALENDAR_LAYERS = ['company', 'department', 'project', 'personal', 'tasks'] as const;

export type CalendarLayer = (typeof CALENDAR_LAYERS)[number];

/** `color` is for dots and bars; `tone` is for blocks that hold text. */
export type LayerStyle = { color: ColorName; tone: Tone };

export const LAYER_STYLES: Record<CalendarLayer, LayerStyle> = {
  company: { color: 'layer-company', tone: 'blue' },
  department: { color: 'layer-department', tone: 'amber' },
  project: { color: 'layer-project', tone: 'green' },
  personal: { color: 'layer-personal', tone: 'pink' },
  tasks: { color: 'layer-tasks', tone: 'gray' },
};

export const SHARED_STYLE: LayerStyle = { color: 'teal', tone: 'teal' };
export const HOLIDAY_STYLE: LayerStyle = { color: 'alert', tone: 'red' };
