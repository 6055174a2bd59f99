import type { ScreenState } from '../support/screenStates';

export const states: ScreenState[] = [{ name: 'screen', path: 'privacy', height: 1700 }];
