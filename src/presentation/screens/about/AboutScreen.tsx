import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { version } from '../../../../package.json';
import { CREDIT_SECTIONS, TANZIL_NOTICE, type CreditSection } from '../../../data/content/credits';
import { ListCard } from '../../components/Card';
import { Deferred } from '../../components/Deferred';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { LatinText } from '../adhkar/LatinText';
import { CreditRow } from './CreditRow';

const LOGO_STYLE = { width: 80, height: 80 };
const VISIBLE_SECTION_COUNT = 2;

function TanzilNoticeRow(): ReactElement {
  const { t } = useFormatters();
  return (
    <SheetRow
      title={t('about.tanzilNotice.title')}
      subtitle={t('about.tanzilNotice.subtitle')}
      renderSheet={(onClose) => (
        <Sheet title={t('about.tanzilNotice.title')} onClose={onClose}>
          <LatinText selectable>{TANZIL_NOTICE}</LatinText>
        </Sheet>
      )}
    />
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useFormatters();

  function renderSection({ id, credits }: CreditSection): ReactElement {
    return (
      <Section key={id} label={t(`about.sections.${id}`)}>
        <ListCard>
          {credits.map((credit) => (
            <CreditRow key={credit.id} {...credit} />
          ))}
          {id === 'quran' && <TanzilNoticeRow />}
        </ListCard>
      </Section>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <View className="items-center gap-1 py-3">
        <View aria-hidden className="pb-2">
          <Image source={require('../../../../assets/logo.png')} style={LOGO_STYLE} />
        </View>
        <Text variant="tabTitle">{t('common.appName')}</Text>
        <Text align="center">{t('about.tagline')}</Text>
        <Text selectable variant="caption" color="textSecondary">
          {t('about.version', { version })}
        </Text>
      </View>
      <Notice icon="lock" tone="primary" message={t('about.privacy')} />
      <Notice message={t('about.reviewNote')} />
      {CREDIT_SECTIONS.slice(0, VISIBLE_SECTION_COUNT).map(renderSection)}
      <Deferred>{CREDIT_SECTIONS.slice(VISIBLE_SECTION_COUNT).map(renderSection)}</Deferred>
    </Screen>
  );
}
