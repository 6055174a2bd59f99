import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { resolveWidgetTheme } from '../../../core/widgets/widgetThemes';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';

export function WidgetsRow(): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const theme = t(`widgets.themes.${resolveWidgetTheme(useSettings())}`);
  return (
    <ListRow
      icon="table-cells-large"
      title={t('widgets.title')}
      subtitle={t('widgets.rowSubtitle', { theme })}
      onPress={() => navigation.navigate('Widgets')}
    />
  );
}
