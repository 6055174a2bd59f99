import { memo, useDeferredValue, type ReactElement } from 'react';

import { hasLocation, type Settings } from '../../../core/settings/settingsSchema';
import { Card } from '../../components/Card';
import { NoLocationState } from '../../components/NoLocationState';
import { Screen } from '../../components/Screen';
import { useSettings } from '../../hooks/useSettings';
import { AdhkarLink } from '../adhkar/AdhkarLink';
import { EventMention } from '../calendar/EventMention';
import { TodayTasks } from '../planner/TodayTasks';
import { FastingCard } from '../ramadan/FastingCard';
import { CountdownCard } from './CountdownCard';
import { IntentionCard } from './IntentionCard';
import { NoticeArea } from './NoticeArea';
import { TodayHeader } from './TodayHeader';

const TodayContent = memo(function TodayContent({
  settings,
}: {
  settings: Settings;
}): ReactElement {
  if (!hasLocation(settings)) {
    return (
      <Screen header={<TodayHeader />}>
        <Card>
          <NoLocationState />
        </Card>
        <NoticeArea />
        <IntentionCard />
      </Screen>
    );
  }
  return (
    <Screen header={<TodayHeader />}>
      <CountdownCard settings={settings} />
      <NoticeArea />
      <FastingCard settings={settings} />
      <IntentionCard />
      <EventMention settings={settings} />
      <AdhkarLink settings={settings} />
      <TodayTasks settings={settings} />
    </Screen>
  );
});

export function TodayScreen(): ReactElement {
  // Settings change on a screen or sheet above Today, which should respond first.
  return <TodayContent settings={useDeferredValue(useSettings())} />;
}
