import { screen } from '@testing-library/react-native';

import type { TestOptions } from '../../../../../test/createTestServices';
import { enterText, press, renderApp } from '../../../../../test/renderApp';

const DUE_AMOUNTS = { Cash: '10,000', 'Debts due': '2,000', Nisab: '5,000' };

async function renderForm(amounts: Record<string, string>, options: TestOptions = {}) {
  const app = await renderApp({ path: 'zakat', ...options });
  for (const [label, text] of Object.entries(amounts)) await enterText(label, text);
  return app;
}

function expectResult(text: string | RegExp) {
  expect(screen.getByRole('status')).toHaveTextContent(text);
}

async function openSavedEstimate() {
  await press('Saved estimates');
  await press(/^200.00 GBP, 11 January 2027/);
}

it('acceptance check 9: cash 10,000, debts 2,000 and nisab 5,000 give 200', async () => {
  await renderForm(DUE_AMOUNTS);
  expectResult('Estimated zakat200.00 GBP');
});

it('acceptance check 10: cash 3,000 and nisab 5,000 give 0, below nisab', async () => {
  await renderForm({ Cash: '3,000', Nisab: '5,000' });
  expectResult('Below nisab0.00 GBP');
});

it('states that the result is an estimate, with its assumptions', async () => {
  await renderForm({});
  expect(screen.getByText(/an estimate.*lunar year.*jewellery/)).toBeOnTheScreen();
});

it("shows each amount as understood, in the device's format", async () => {
  await renderForm({ Cash: '1.200' }, { parameters: { decimalSeparator: ',', currency: 'EUR' } });
  expect(screen.getByText('Read as 1.200,00 EUR')).toBeOnTheScreen();
});

it('names the cause of an invalid amount and shows no result', async () => {
  await renderForm({ ...DUE_AMOUNTS, 'Gold value': '-5' });
  expect(await screen.findByText('An amount can’t be negative.')).toBeOnTheScreen();
  expectResult(/^Correct the marked amount/);
});

it('marks the nisab when saving without one', async () => {
  await renderForm({ Cash: '100' });
  await press('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/^Enter a nisab above 0/);
});

it('computes the nisab from a price per gram', async () => {
  await renderForm({});
  await press('Work it out from a price');
  await press('Silver', 'radio');
  await press('612.36 g', 'radio');
  await enterText('Silver price per gram', '2');
  await press('Use this nisab');
  expect(await screen.findByDisplayValue('1,224.72')).toBeOnTheScreen();
});

it('validates the amounts again after a change of currency', async () => {
  await renderForm({ Cash: '10.50' });
  await press(/^Currency/);
  await enterText('Search by name or code', 'yen');
  await press('Japanese Yen, JPY', 'radio');
  expect(await screen.findByText(/more decimal places/)).toBeOnTheScreen();
});

it('keeps the typed amounts across a restart', async () => {
  const { restartApp } = await renderForm(DUE_AMOUNTS);
  await restartApp({ path: 'zakat' });
  expectResult(/200.00 GBP/);
});

it('marks an invalid amount of a restored draft', async () => {
  const { restartApp } = await renderForm({ Cash: '12abc' });
  await restartApp({ path: 'zakat' });
  expect(await screen.findByText(/^Use digits only/)).toBeOnTheScreen();
});

it('restores cleared amounts on undo', async () => {
  await renderForm(DUE_AMOUNTS);
  await press('Clear amounts');
  expectResult(/^Enter the nisab/);
  await press('Undo');
  expectResult(/200.00 GBP/);
});

it('does not offer to save the same estimate twice', async () => {
  await renderForm(DUE_AMOUNTS);
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Saved' })).toBeDisabled();
});

it('copies a saved estimate to the form', async () => {
  await renderForm(DUE_AMOUNTS);
  await press('Save');
  await enterText('Cash', '1');
  await openSavedEstimate();
  await press('Use these amounts');
  expect(await screen.findByDisplayValue('10,000.00')).toBeOnTheScreen();
});

it('restores a deleted estimate on undo', async () => {
  await renderForm(DUE_AMOUNTS);
  await press('Save');
  await openSavedEstimate();
  await press('Delete');
  expect(await screen.findByText(/^Save an estimate/)).toBeOnTheScreen();
  await press('Undo');
  expect(await screen.findByRole('button', { name: /^200.00 GBP/ })).toBeOnTheScreen();
});
