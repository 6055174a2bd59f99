import { Dimensions, StyleSheet, type TextProps } from 'react-native';

/** react-native-web gives `dir` to every text and text input, and renders a nested text as a span. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

interface Fiber {
  return: Fiber | null;
  memoizedProps?: TextProps | null;
}

/** Returns the props of the Text or TextInput that rendered `element`, if it scales its font. */
function findScalingProps(element: HTMLElement): TextProps | undefined {
  const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
  for (let node: Fiber | null = fiber ?? null; node; node = node.return) {
    const props = node.memoizedProps;
    if (props?.allowFontScaling === false) return undefined;
    if (props?.maxFontSizeMultiplier) return props;
  }
  return undefined;
}

function scaleElement(element: HTMLElement, fontScale: number): void {
  const props = findScalingProps(element);
  if (!props?.maxFontSizeMultiplier) return;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (fontSize) element.style.fontSize = `${fontSize * scale}px`;
  if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
}

/** Imitates the system's text size setting, which react-native-web ignores. */
export function simulateFontScale(fontScale: number): void {
  const overrideDimensions = (): object => Object.assign(Dimensions.get('window'), { fontScale });
  overrideDimensions();
  Dimensions.addEventListener('change', overrideDimensions);

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      scaleElement(element, fontScale);
    }
  }).observe(document.body, { subtree: true, childList: true });
}
