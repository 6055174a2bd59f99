import { getControl } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';

const SUPPORTER_PARAMETERS = { settings: JSON.stringify({ supporter: true }) };

const pressPurchase: ScreenState['prepare'] = (page, t) =>
  getControl(page, t('support.purchase')).click();

export const states: ScreenState[] = [
  { name: 'offer', path: 'support' },
  { name: 'unavailable', path: 'support', parameters: { store: 'unavailable' } },
  {
    name: 'cancelled',
    path: 'support',
    parameters: { purchase: 'CANCELLED' },
    prepare: pressPurchase,
  },
  { name: 'failed', path: 'support', parameters: { purchase: 'FAILED' }, prepare: pressPurchase },
  {
    name: 'not-found',
    path: 'support',
    prepare: (page, t) => getControl(page, t('support.restore')).click(),
  },
  { name: 'thanks', path: 'support', prepare: pressPurchase },
  {
    name: 'settings-mark',
    path: 'settings',
    parameters: SUPPORTER_PARAMETERS,
    prepare: (page, t) => page.getByText(t('support.thanksHeading')).scrollIntoViewIfNeeded(),
  },
];
