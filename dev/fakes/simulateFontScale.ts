import { Dimensions } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps?: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

/** Returns the scale that a phone would apply to `element`, from the props of its Text. */
function getElementScale(element: HTMLElement, fontScale: number): number {
  const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
  for (let node: Fiber | null = fiber ?? null; node; node = node.return) {
    const { maxFontSizeMultiplier, allowFontScaling } = node.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier !== undefined) return Math.min(fontScale, maxFontSizeMultiplier);
  }
  return fontScale;
}

/** Imitates the system's text size setting, which react-native-web ignores. */
export function simulateFontScale(fontScale: number): void {
  const overrideDimensions = (): object => Object.assign(Dimensions.get('window'), { fontScale });
  overrideDimensions();
  Dimensions.addEventListener('change', overrideDimensions);

  const scaledFontSizes = new WeakMap<HTMLElement, string>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
      const { style } = element;
      if (scaledFontSizes.get(element) === style.fontSize) continue;
      const scale = getElementScale(element, fontScale);
      style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
      if (style.lineHeight) style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
      scaledFontSizes.set(element, style.fontSize);
    }
  }).observe(document.body, { subtree: true, childList: true });
}
