import { adhkarPreferencesDocument } from '../../../data/collections/adhkar';
import { useDocument } from '../../hooks/useDocument';
import { useLanguage } from '../../hooks/useFormatters';

interface AdhkarDisplay {
  fontSize: number;
  showsTransliteration: boolean;
  showsMeaning: boolean;
}

export function useAdhkarDisplay(): AdhkarDisplay {
  const { fontSize, showsTransliteration, showsMeaning } = useDocument(adhkarPreferencesDocument);
  const isShownByDefault = useLanguage() !== 'ar';
  return {
    fontSize,
    showsTransliteration: showsTransliteration ?? isShownByDefault,
    showsMeaning: showsMeaning ?? isShownByDefault,
  };
}
