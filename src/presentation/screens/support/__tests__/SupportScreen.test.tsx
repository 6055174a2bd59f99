import { act, screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../../../test/renderApp';
import { settingsDocument } from '../../../../data/collections/settings';
import type { PurchaseResult } from '../../../../domain/services/Billing';
import type { Services } from '../../../../domain/services/Services';

async function loadIsSupporter({ repository }: Services) {
  return (await repository.load(settingsDocument)).supporter;
}

it('acceptance check 12: a cancelled purchase leaves supporter false and adds no theme', async () => {
  const { services } = await renderApp({ path: 'settings', parameters: { purchase: 'CANCELLED' } });
  await press(/^Support Bayn/);
  await press('Become a supporter');
  expect(await screen.findByText('Cancelled. Nothing has changed.')).toBeOnTheScreen();
  expect(await loadIsSupporter(services)).toBe(false);
  await press('Back');
  await press(/^Widgets/);
  expect(await screen.findAllByRole('radio')).toHaveLength(3);
});

it('adds four themes after a purchase', async () => {
  await renderApp({ path: 'support' });
  await press('Become a supporter');
  await press('Choose a widget theme');
  expect(await screen.findAllByRole('radio')).toHaveLength(7);
});

it('keeps the thank-you mark in Settings after a restore and a restart', async () => {
  const { restartApp } = await renderApp({ path: 'support', parameters: { restore: 'RESTORED' } });
  await press('Restore purchase');
  await screen.findByText('Thank you');
  await restartApp({ path: 'settings' });
  expect(await screen.findByRole('button', { name: 'Supporter, Thank you' })).toBeOnTheScreen();
});

it.each([
  ['Become a supporter', { purchase: 'UNAVAILABLE' }, /store isn’t available/],
  ['Become a supporter', { purchase: 'FAILED' }, /couldn’t finish/],
  ['Restore purchase', { restore: 'NOT_FOUND' }, /No earlier purchase/],
  ['Restore purchase', { restore: 'CANCELLED' }, /Nothing has changed/],
  ['Restore purchase', { restore: 'FAILED' }, /couldn’t finish/],
])('leaves supporter false after %s with %j', async (label, parameters, message) => {
  const { services } = await renderApp({ path: 'support', parameters });
  await press(label);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await loadIsSupporter(services)).toBe(false);
});

it('reports a rejected purchase as a failure', async () => {
  const { services } = await renderApp({ path: 'support' });
  jest.spyOn(services.billing, 'purchase').mockRejectedValue(new Error('connection lost'));
  await press('Become a supporter');
  expect(await screen.findByText(/couldn’t finish/)).toBeOnTheScreen();
});

it('says that the store is unavailable before any press, and disables both buttons', async () => {
  await renderApp({ path: 'support', parameters: { store: 'unavailable' } });
  await screen.findByText(/store isn’t available/);
  expect(screen.getByRole('button', { name: 'Become a supporter' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
});

it('disables both buttons while the purchase sheet is open', async () => {
  const { services } = await renderApp({ path: 'support' });
  const { promise, resolve } = Promise.withResolvers<PurchaseResult>();
  services.billing.purchaseResult = promise;
  await press('Become a supporter');
  expect(screen.getByRole('button', { name: 'Become a supporter' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
  await act(() => resolve('CANCELLED'));
  expect(screen.getByRole('button', { name: 'Become a supporter' })).toBeEnabled();
});
