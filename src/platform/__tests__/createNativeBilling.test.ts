import { createNativeBilling } from '../createNativeBilling';

it('reports the store as unavailable, and grants nothing', async () => {
  const billing = createNativeBilling();
  const results = await Promise.all([billing.isAvailable(), billing.purchase(), billing.restore()]);
  expect(results).toEqual([false, 'UNAVAILABLE', 'UNAVAILABLE']);
});
