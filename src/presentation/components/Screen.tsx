import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  /** A `TabHeader` or `ScreenHeader`, and anything else that stays above the scrolling content. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls itself, such as a list. It then gets no gutter. */
  isScrollable?: boolean;
  background?: 'background' | 'surface';
  children: ReactNode;
}

/** Keeps content inside the safe area, clear of the keyboard, and at most 640 points wide. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  background = 'background',
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      className={`flex-1 ${background === 'surface' ? 'bg-surface' : 'bg-background'}`}
      style={{
        paddingTop: insets.top,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
        paddingHorizontal: Math.max(insets.left, insets.right),
      }}
    >
      {/* Android draws edge to edge and does not resize the window, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="w-full max-w-content flex-1 self-center">
          {header}
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="grow gap-3 px-4 pb-6"
            >
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer && <View className="gap-2 px-4 py-3">{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
