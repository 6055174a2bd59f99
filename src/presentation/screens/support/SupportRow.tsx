import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';

/** For a supporter, this row is the thank-you mark. */
export function SupportRow(): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const { supporter } = useSettings();
  return (
    <ListRow
      icon={supporter ? 'heart' : 'hand-holding-heart'}
      tone={supporter ? 'accent' : 'primary'}
      title={t(supporter ? 'support.supporter' : 'support.title')}
      subtitle={t(supporter ? 'support.thanksHeading' : 'support.rowSubtitle')}
      onPress={() => navigation.navigate('Support')}
    />
  );
}
