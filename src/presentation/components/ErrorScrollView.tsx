import { createContext, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

type ViewRef = ComponentRef<typeof View>;

/** Errors that appear within this delay belong to one submission. */
const COLLECTION_DELAY_MS = 50;
const BOTTOM_MARGIN = 16;

/** A field calls this with the view of its error when that appears. */
export const RevealErrorContext = createContext<((errorView: ViewRef) => void) | null>(null);

/** The content of a sheet. It scrolls to the first error, if that is out of view. */
export function ErrorScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ViewRef>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const pendingErrors = useRef<{ top: number; bottom: number }[]>([]);

  function scrollToFirstError(): void {
    const [error] = pendingErrors.current.splice(0).sort((first, second) => first.top - second.top);
    const { top, height } = viewport.current;
    if (!error || (error.top >= top && error.bottom <= top + height)) return;
    scrollView.current?.scrollTo({ y: Math.max(0, error.bottom + BOTTOM_MARGIN - height) });
  }

  function revealError(errorView: ViewRef): void {
    if (!content.current) return;
    errorView.measureLayout(content.current, (_left, top, _width, height) => {
      pendingErrors.current.push({ top, bottom: top + height });
      setTimeout(scrollToFirstError, COLLECTION_DELAY_MS);
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={COLLECTION_DELAY_MS}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false} className="gap-4 px-4 pb-4">
        <RevealErrorContext value={revealError}>{children}</RevealErrorContext>
      </View>
    </ScrollView>
  );
}
