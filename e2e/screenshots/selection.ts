export const STATES = ['loaded', 'offline', 'loading', 'error', 'missing', 'empty', 'saving', 'save-error'] as const;
export const VARIANTS = ['light', 'dark', 'wide', 'large-text', 'korean'] as const;

export type State = (typeof STATES)[number];
export type Variant = (typeof VARIANTS)[number];

/** Returns the `options` that a comma-separated `filter` names, or all of them when there is no filter. */
function selectOptions<Option extends string>(options: readonly Option[], filter: string | undefined): Option[] {
  if (!filter) return [...options];
  const names = filter.split(',');
  const selectedOptions = options.filter((option) => names.includes(option));
  if (selectedOptions.length < names.length)
    throw new Error(`Expected some of ${options.join(',')}, received ${filter}.`);
  return selectedOptions;
}

/** The arguments of `npm run screenshots`. */
export const selection = {
  features: process.env.SCREENSHOT_FEATURES?.split(',') ?? ['*'],
  screenNames: process.env.SCREENSHOT_SCREENS?.split(','),
  states: selectOptions(STATES, process.env.SCREENSHOT_STATES),
  variants: selectOptions(VARIANTS, process.env.SCREENSHOT_VARIANTS),
  outputDirectory: process.env.SCREENSHOT_DIRECTORY ?? '.data/screenshots',
};

export const isEveryScreenSelected =
  selection.features.includes('*') && !selection.screenNames && selection.states.includes('loaded');
