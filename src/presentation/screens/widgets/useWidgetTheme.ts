import { startTransition, useOptimistic } from 'react';

import { resolveWidgetTheme, type WidgetTheme } from '../../../core/widgets/widgetThemes';
import { updateSettings } from '../../../domain/settings/updateSettings';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useSettings } from '../../hooks/useSettings';

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/** A selection is drawn before it is saved, because saving re-renders every mounted screen. */
export function useWidgetTheme(): [WidgetTheme, (theme: WidgetTheme) => void] {
  const [theme, setOptimisticTheme] = useOptimistic(resolveWidgetTheme(useSettings()));
  const saveSettings = useDomainAction(updateSettings);

  function selectTheme(widgetTheme: WidgetTheme): void {
    startTransition(async () => {
      setOptimisticTheme(widgetTheme);
      await waitForPaint();
      await saveSettings({ widgetTheme });
    });
  }

  return [theme, selectTheme];
}
