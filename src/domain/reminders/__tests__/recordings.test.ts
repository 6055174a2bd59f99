import { createTestServices } from '../../../../test/createTestServices';
import { adhanAudioDocument } from '../../../data/collections/reminders';
import { importRecording } from '../recordings';

it('replaces the stored file of the previous recording', async () => {
  const services = createTestServices();
  await importRecording(services, 'standardRecording');
  await importRecording(services, 'standardRecording');
  const { standardRecording } = await services.repository.load(adhanAudioDocument);
  expect(standardRecording).toEqual({
    name: 'Makkah Adhan.mp3',
    path: expect.stringMatching(/^recordings\/[\w-]+\.mp3$/),
  });
  expect([...services.fileService.storedPaths]).toEqual([standardRecording?.path]);
});

it.each([
  ['cancelled', 'CANCELLED'],
  ['large', 'TOO_LARGE'],
  ['unplayable', 'UNPLAYABLE'],
])('stores nothing for a %s file', async (file, expected) => {
  const services = createTestServices({ parameters: { file } });
  expect(await importRecording(services, 'standardRecording')).toBe(expected);
  expect(services.fileService.storedPaths.size).toBe(0);
});
