import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { PUBLIC_DOMAIN, type Credit } from '../../../data/content/credits';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useShowSnackbar } from '../../components/Snackbar';
import { useFormatters } from '../../hooks/useFormatters';

export function CreditRow({ id, name, licence, url }: Credit): ReactElement {
  const { t } = useFormatters();
  const showSnackbar = useShowSnackbar();
  const licenceText = licence === PUBLIC_DOMAIN ? t('about.publicDomain') : licence;
  const subtitle = [t(`about.credits.${id}`), licenceText].filter(Boolean).join(' · ');
  if (!url) return <ListRow title={name} subtitle={subtitle} />;
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      trailing={<Icon source="arrow-up-right-from-square" size={13} color="outline" />}
      onPress={() =>
        Linking.openURL(url).catch(() => showSnackbar({ message: t('about.linkFailed', { url }) }))
      }
    />
  );
}
