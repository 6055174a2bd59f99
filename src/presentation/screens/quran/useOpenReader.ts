import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import type { QuranRouteParams } from './routeParams';

export function useOpenReader(): (params: QuranRouteParams['QuranReader']) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ surah, ayah }) => {
      Keyboard.dismiss();
      navigation.navigate('QuranReader', ayah === undefined ? { surah } : { surah, ayah });
    },
    [navigation],
  );
}
