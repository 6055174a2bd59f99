import { useKeepAwake } from 'expo-keep-awake';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { listReminderActions, SNOOZE_MINUTES } from '../../../core/reminders/alarmRules';
import type { ActiveAlarm } from '../../../domain/reminders/createReminderStore';
import { handleReminderAction } from '../../../domain/reminders/handleReminderAction';
import { Text } from '../../components/Text';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { COLORS } from '../../theme/colors';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { AlarmDetails } from './AlarmDetails';

/** iOS pauses the recording when the screen locks. Android's activity sets its own window flag. */
function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Taller than `Button`, for a user who has just woken. */
function AlarmButton({
  alarm,
  action,
}: {
  alarm: ActiveAlarm;
  action: 'STOP' | 'SNOOZE';
}): ReactElement {
  const { t } = useFormatters();
  const services = useServices();
  const isStop = action === 'STOP';
  return (
    <Pressable
      role="button"
      onPress={() =>
        handleReminderAction(services, alarm.notification, action).catch(console.error)
      }
      className={`min-h-16 justify-center rounded-full px-6 py-2 active:opacity-70 ${isStop ? 'bg-primary' : 'border border-outline'}`}
    >
      <Text variant="screenTitle" color={isStop ? 'onPrimary' : 'text'} align="center">
        {t(`reminders.actions.${action}`, { minutes: SNOOZE_MINUTES })}
      </Text>
    </Pressable>
  );
}

/** Always dark, because it often appears at night. */
export function AlarmScreen({ alarm }: { alarm: ActiveAlarm }): ReactElement {
  const insets = useSafeAreaInsets();
  const { title } = alarm.notification;
  // Back is consumed, so that only a deliberate press ends the alarm.
  useBackHandler(() => undefined);
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <ThemeProvider colorScheme="dark">
      <StatusBar style="light" />
      {Platform.OS === 'ios' && <KeepAwake />}
      <LinearGradient
        colors={[COLORS.dark.background, COLORS.dark.primaryContainer]}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="dialog"
        aria-label={title}
        className="w-full max-w-content flex-1 self-center"
        style={{
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingHorizontal: Math.max(insets.left, insets.right),
        }}
      >
        <ScrollView contentContainerClassName="grow justify-center p-6">
          <AlarmDetails alarm={alarm} />
        </ScrollView>
        <View className="gap-3 px-6 pb-8 pt-2">
          <AlarmButton alarm={alarm} action="STOP" />
          {listReminderActions(alarm.notification).includes('SNOOZE') && (
            <AlarmButton alarm={alarm} action="SNOOZE" />
          )}
        </View>
      </View>
    </ThemeProvider>
  );
}
