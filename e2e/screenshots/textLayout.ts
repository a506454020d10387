import type { Page } from '@playwright/test';

/** Runs in the page, so it cannot use anything outside its body. */
function listTextFaults(): string[] {
  const TOLERANCE_PX = 2;
  const MIN_TRUNCATED_WIDTH_EM = 3;
  const TRANSPARENT = 'rgba(0, 0, 0, 0)';
  // An entry of the week grid has the size of its duration, and shows as much of its title as fits.
  const EXEMPT_SELECTOR = '[aria-hidden="true"], [data-testid="watermark"], [data-testid="week-entry"]';
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ] as const;

  /** Compares the text with the ancestors that clip or have a background, up to the first that scrolls or is positioned freely. */
  const overflowsAncestor = (text: HTMLElement, { overflow, start, end }: (typeof AXES)[number]): boolean => {
    const textBox = text.getBoundingClientRect();
    for (let element: HTMLElement | null = text; element; element = element.parentElement) {
      const style = getComputedStyle(element);
      if (/auto|scroll/.test(style[overflow])) return false;
      const box = element.getBoundingClientRect();
      const hasVisibleEdge = style[overflow] !== 'visible' || style.backgroundColor !== TRANSPARENT;
      const excess = Math.max(box[start] - textBox[start], textBox[end] - box[end]);
      if (hasVisibleEdge && excess > TOLERANCE_PX) return true;
      if (style.position === 'absolute') return false;
    }
    return false;
  };

  const isTruncatedToNothing = (text: HTMLElement): boolean =>
    text.scrollWidth > text.clientWidth * 2 &&
    text.clientWidth < MIN_TRUNCATED_WIDTH_EM * parseFloat(getComputedStyle(text).fontSize);

  const splitsWord = (text: HTMLElement): boolean =>
    [...text.childNodes]
      .filter((node) => node instanceof Text)
      .some((node) =>
        [...node.data.matchAll(/(?<=^|\s)\p{L}{2,14}(?=$|\s)/gu)].some(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        }),
      );

  // react-native-web gives `dir` to every outermost `Text`.
  return [...document.querySelectorAll<HTMLElement>('[dir]:not(input, textarea)')]
    .filter((text) => text.style.fontSize && text.textContent && text.checkVisibility({ opacityProperty: true }))
    .filter((text) => !text.closest(EXEMPT_SELECTOR))
    .flatMap((text) => {
      const content = text.textContent.slice(0, 60);
      if (AXES.some((axis) => overflowsAncestor(text, axis))) return [`text-overflow: "${content}"`];
      if (splitsWord(text)) return [`split-word: "${content}"`];
      return isTruncatedToNothing(text) ? [`text-truncation: "${content}"`] : [];
    });
}

/** Returns one line for each text that extends beyond its container, wraps inside a word or is truncated to a few letters. */
export function findTextLayoutViolations(page: Page): Promise<string[]> {
  return page.evaluate(listTextFaults);
}
