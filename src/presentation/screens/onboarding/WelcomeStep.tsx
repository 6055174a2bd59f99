import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Location } from '../../../core/settings/settingsSchema';
import type { PositionFailure } from '../../../domain/services/LocationProvider';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../theme/ThemeProvider';
import { useBackupImport } from '../backup/useBackupImport';
import { useLocationRequest } from '../location/useLocationRequest';
import { SunArc } from '../today/SunArc';

/** Mid-afternoon. */
const ILLUSTRATION_PROGRESS = 2.6;
const LOGO_SIZE = 72;

interface WelcomeStepProps {
  onLocationFound: (location: Location) => void;
  onChooseCity: (failure?: PositionFailure) => void;
  onSkip: () => void;
  onBackupImported: () => void;
}

export function WelcomeStep({
  onLocationFound,
  onChooseCity,
  onSkip,
  onBackupImported,
}: WelcomeStepProps): ReactElement {
  const { t } = useFormatters();
  const { colors } = useTheme();
  const { isLocating, requestLocation } = useLocationRequest(onLocationFound, onChooseCity);
  const { chooseFile, overlays } = useBackupImport(onBackupImported);
  return (
    <Screen
      footer={
        <>
          <Button
            icon="location-crosshairs"
            label={t(isLocating ? 'location.locating' : 'location.useCurrent')}
            isBusy={isLocating}
            onPress={requestLocation}
          />
          <Button
            variant="tonal"
            label={t('onboarding.welcome.chooseCity')}
            onPress={onChooseCity}
          />
          <View className="flex-row flex-wrap justify-evenly gap-x-4">
            <Button variant="text" label={t('onboarding.welcome.skip')} onPress={onSkip} />
            <Button
              variant="text"
              label={t('onboarding.welcome.importBackup')}
              onPress={chooseFile}
            />
          </View>
          {overlays}
        </>
      }
    >
      <View className="grow justify-center gap-8 pt-4">
        <View className="items-center overflow-hidden rounded-sheet pt-8">
          <LinearGradient
            colors={[colors.primaryContainer, colors.background]}
            style={StyleSheet.absoluteFill}
          />
          <SunArc progress={ILLUSTRATION_PROGRESS} />
          <View aria-hidden className="-mt-12 mb-3">
            <Image
              source={require('../../../../assets/logo.png')}
              style={{ width: LOGO_SIZE, height: LOGO_SIZE }}
            />
          </View>
          <Text role="heading" variant="display" maxFontSizeMultiplier={1}>
            {t('common.appName')}
          </Text>
        </View>
        <View className="gap-2 px-2">
          <Text variant="headline" align="center">
            {t('onboarding.welcome.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('onboarding.welcome.message')}
          </Text>
        </View>
      </View>
    </Screen>
  );
}
