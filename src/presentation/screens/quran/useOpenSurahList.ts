import { useNavigation } from '@react-navigation/native';

export function useOpenSurahList(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Quran' }, { pop: true });
}
