import { shallowEqual, useSelector } from 'react-redux';

import type { DisplaySettings } from '../../core/settings/settingsSchema';
import { settingsDocument } from '../../data/collections/settings';
import type { RootState } from '../store/createStore';
import { selectDocument } from './useDocument';

function selectDisplaySettings(state: RootState): DisplaySettings {
  const { language, timezone, latitude, hijriAdjust } = selectDocument(state, settingsDocument);
  return { language, timezone, latitude, hijriAdjust };
}

/** Nearly every component depends on these, so a change of another setting must not replace them. */
export function useDisplaySettings(): DisplaySettings {
  return useSelector(selectDisplaySettings, shallowEqual);
}
