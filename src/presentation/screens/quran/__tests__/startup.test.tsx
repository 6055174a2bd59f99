import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../../test/renderApp';

const mockEvaluateModule = jest.fn();

jest.mock('../../../../data/content/generated/quran/arabic', () => mockEvaluateModule());
jest.mock('../../../../data/content/generated/quran/en-pickthall', () => mockEvaluateModule());
jest.mock('../../../../data/content/generated/quran/metadata.json', () => mockEvaluateModule());

it('evaluates no Quran content at start-up', async () => {
  await renderApp();
  expect(await screen.findByRole('tab', { name: 'Quran' })).toBeOnTheScreen();
  expect(mockEvaluateModule).not.toHaveBeenCalled();
});
