import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../hooks/useBackHandler';
import { EnterTransition } from './EnterTransition';
import { Portal } from './Portal';

interface OverlayProps {
  label: string;
  position: 'bottom' | 'center';
  /** Called by a tap on the scrim, Android's back action and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** The scrim, placement and dismissal that sheets and dialogs share. */
export function Overlay({ label, position, onClose, children }: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAtBottom = position === 'bottom';
  useBackHandler(onClose);
  // KeyboardAvoidingView does not notice a keyboard that was open before it mounted.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <View role="dialog" aria-label={label} onAccessibilityEscape={onClose} className="flex-1">
        <EnterTransition style={StyleSheet.absoluteFill}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="flex-1 bg-scrim" />
        </EnterTransition>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.placement, isAtBottom ? styles.bottom : styles.center]}
        >
          <EnterTransition
            offsetY={isAtBottom ? 48 : 8}
            style={[
              styles.content,
              { marginTop: insets.top + 16, maxWidth: isAtBottom ? 640 : 420 },
            ]}
          >
            {children}
          </EnterTransition>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  placement: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
  content: { width: '100%', flexShrink: 1 },
});
