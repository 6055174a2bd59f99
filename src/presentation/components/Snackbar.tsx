import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormatters } from '../hooks/useFormatters';
import { EnterTransition } from './EnterTransition';
import { Text } from './Text';

export const SNACKBAR_DURATION_MS = 6000;
/** Clears the tab bar and the footer of a sheet. */
const BOTTOM_OFFSET = 84;

interface SnackbarContent {
  message: string;
  onUndo?: () => void;
}

const SnackbarContext = createContext<(content: SnackbarContent) => void>(() => {
  throw new Error('useShowSnackbar requires a SnackbarHost');
});

/** Returns a stable function that shows a message for six seconds, in place of any other. */
export function useShowSnackbar(): (content: SnackbarContent) => void {
  return use(SnackbarContext);
}

interface SnackbarProps extends SnackbarContent {
  onDismiss: () => void;
}

function Snackbar({ message, onUndo, onDismiss }: SnackbarProps): ReactElement {
  const { t } = useFormatters();
  const insets = useSafeAreaInsets();
  return (
    <EnterTransition
      offsetY={12}
      style={[styles.content, { marginBottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <View className="mx-4 min-h-12 flex-row items-center rounded-control bg-inverse-surface">
        {/* With large text the message can cover a control, so a tap removes it. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          className="flex-1 px-4 py-3"
        >
          <Text color="onInverseSurface">{message}</Text>
        </Pressable>
        {onUndo && (
          <Pressable
            role="button"
            onPress={onUndo}
            className="min-h-12 justify-center px-4 active:opacity-60"
          >
            <Text weight="bold" color="inversePrimary">
              {t('common.actions.undo')}
            </Text>
          </Pressable>
        )}
      </View>
    </EnterTransition>
  );
}

export function SnackbarHost({ children }: { children: ReactNode }): ReactElement {
  const [content, setContent] = useState<SnackbarContent | null>(null);

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(() => setContent(null), SNACKBAR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content]);

  function undoAction(): void {
    setContent(null);
    content?.onUndo?.();
  }

  return (
    <SnackbarContext value={setContent}>
      {children}
      {/* Always mounted, so that it knows of a keyboard that opened before the message. */}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.placement]}>
        {content && (
          <Snackbar
            message={content.message}
            onUndo={content.onUndo && undoAction}
            onDismiss={() => setContent(null)}
          />
        )}
      </KeyboardAvoidingView>
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  placement: { alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  content: { width: '100%', maxWidth: 640 },
});
