import { createTestServices } from '../../../../test/createTestServices';
import { tasbihSessionCollection } from '../../../data/collections/tasbih';
import type { Services } from '../../services/Services';
import { countTasbihTap } from '../countTasbihTap';
import { updateTasbihPreferences } from '../updateTasbihPreferences';

/** Sends every tap before any of them has resolved. */
function sendTaps(services: Services, key: string, tapCount: number) {
  return Promise.all(Array.from({ length: tapCount }, () => countTasbihTap(services, key)));
}

test('stores every one of 150 concurrent taps in one session', async () => {
  const services = createTestServices();
  await sendTaps(services, 'subhanAllah', 150);
  await services.repository.flush();
  const { repository } = createTestServices({ storage: services.storage });
  expect(await repository.load(tasbihSessionCollection)).toMatchObject([{ count: 150 }]);
});

test.each([
  [32, []],
  [33, ['success']],
  [70, ['success']],
])('%i taps at a target of 33 give the pulses %j', async (tapCount, expectedPulses) => {
  const services = createTestServices();
  await sendTaps(services, 'subhanAllah', tapCount);
  expect(services.hapticFeedback.pulses).toEqual(expectedPulses);
});

test('the after-prayer sequence pulses at 33, 66 and 100', async () => {
  const services = createTestServices();
  const pulsedCounts = [];
  for (let count = 1; count <= 140; count += 1) {
    await countTasbihTap(services, 'afterPrayer');
    if (services.hapticFeedback.pulses.pop()) pulsedCounts.push(count);
  }
  expect(pulsedCounts).toEqual([33, 66, 100]);
});

test('with pulsesOnEveryTap, the tap at the target gives only the target pulse', async () => {
  const services = createTestServices();
  await sendTaps(services, 'subhanAllah', 31);
  await updateTasbihPreferences(services, { pulsesOnEveryTap: true });
  await countTasbihTap(services, 'subhanAllah');
  await countTasbihTap(services, 'subhanAllah');
  expect(services.hapticFeedback.pulses).toEqual(['light', 'success']);
});
