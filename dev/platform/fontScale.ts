import { Dimensions, Platform, type TextProps } from 'react-native';

/** The part of React's node that holds the props, which react-native-web does not copy to the DOM. */
type Fiber = { memoizedProps: TextProps | null; return: Fiber | null };

const SCALED_TEXT_CSS = `
  [style*="--scaled-font-size"] { font-size: var(--scaled-font-size) !important; }
  [style*="--scaled-line-height"] { line-height: var(--scaled-line-height) !important; }`;

let fontScale = 1;

/** Returns the scale of a `Text` or `TextInput`. A nested `Text` inherits the limit of its parent. */
function getTextScale(element: HTMLElement): number {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber')) ?? '';
  for (let fiber: Fiber | null = Reflect.get(element, fiberKey); fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
  }
  return fontScale;
}

function scaleTextElements(): void {
  for (const element of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
    for (const property of ['font-size', 'line-height']) {
      const size = parseFloat(element.style.getPropertyValue(property));
      if (size) element.style.setProperty(`--scaled-${property}`, `${size * getTextScale(element)}px`);
    }
  }
}

/** Gives the browser a phone's text size setting. Call it before the app subscribes to `Dimensions`. */
export function installBrowserFontScale(): void {
  if (Platform.OS !== 'web') return;
  document.head.append(Object.assign(document.createElement('style'), { textContent: SCALED_TEXT_CSS }));
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
  const observer = new MutationObserver(() => {
    if (fontScale !== 1) scaleTextElements();
  });
  observer.observe(document.body, { attributeFilter: ['style'], childList: true, subtree: true });
}

export function setFontScale(nextFontScale: number): void {
  if (nextFontScale === fontScale) return;
  fontScale = nextFontScale;
  scaleTextElements();
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
