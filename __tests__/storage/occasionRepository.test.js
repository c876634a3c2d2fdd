import { randomUUID } from 'node:crypto';
import { createOccasion, createSampleOccasions } from '../../dev/sampleOccasions';
import { createOccasionRepository, OccasionLimitError } from '../../storage/occasionRepository';
import { PHOTO_FILE } from '../support/filePhotos';
import { createTestDevice } from '../support/testDevice';

const MEGABYTE = 1024 * 1024;

async function loadRepository(device) {
  const repository = createOccasionRepository(device);
  await repository.loadOccasions();
  return repository;
}

const saveOccasion = (repository, occasion, photoUri = null) =>
  repository.saveOccasion(occasion.id, occasion, photoUri);

function failReadsOfKey(store, key) {
  const { getValues } = store;
  store.getValues = (keys) =>
    keys.includes(key) ? Promise.reject(new Error('I/O error')) : getValues(keys);
}

describe.each([
  ['a damaged record', (store, key) => store.entries.set(key, '{"version":1,"data":{"id"')],
  ['a record in a newer format', (store, key) => store.entries.set(key, '{"version":2,"data":{}}')],
  ['a failed read', failReadsOfKey],
])('with %s', (_description, breakRecord) => {
  let device;
  let originalJson;

  beforeEach(async () => {
    device = createTestDevice({
      occasions: [
        createOccasion({ id: 'valid' }),
        createOccasion({ id: 'broken', photoPath: 'broken.png' }),
      ],
    });
    await device.photos.importPhoto(PHOTO_FILE, 'broken');
    breakRecord(device.store, 'occasion/broken');
    originalJson = device.store.entries.get('occasion/broken');
  });

  async function changeOtherOccasions() {
    const repository = await loadRepository(device);
    await saveOccasion(repository, createOccasion({ id: 'new' }));
    await repository.deleteOccasion('valid');
    await loadRepository(device);
  }

  test('the other occasions load', async () => {
    const { state } = await loadRepository(device);
    expect(state.getValue()).toMatchObject({
      occasions: [{ id: 'valid' }],
      unreadableIds: ['broken'],
    });
  });

  test('the record is never overwritten', async () => {
    await changeOtherOccasions();
    expect(device.store.entries.get('occasion/broken')).toBe(originalJson);
  });

  test('its photo is never deleted', async () => {
    await changeOtherOccasions();
    expect(await device.photos.listPhotos()).toEqual(['broken.png']);
  });
});

test('a load during a save does not delete the new photo', async () => {
  const device = createTestDevice();
  const repository = await loadRepository(device);
  await Promise.all([
    saveOccasion(repository, createOccasion(), PHOTO_FILE),
    repository.loadOccasions(),
  ]);
  expect(await device.photos.listPhotos()).toHaveLength(1);
});

describe('at 2,000 occasions', () => {
  const loadFullRepository = () =>
    loadRepository(createTestDevice({ occasions: createSampleOccasions(2000) }));

  test('a new one is rejected', async () => {
    const result = saveOccasion(await loadFullRepository(), createOccasion({ id: 'new' }));
    await expect(result).rejects.toThrow(OccasionLimitError);
  });

  test('an existing one can be edited', async () => {
    const repository = await loadFullRepository();
    await saveOccasion(repository, createOccasion({ id: 'sample-0', title: 'Edited' }));
    expect(repository.state.getValue().occasions[0].title).toBe('Edited');
  });

  test("full titles and notes fit Android's default 6 MB", async () => {
    const device = createTestDevice();
    const repository = await loadRepository(device);
    // Three bytes in UTF-8, the most that one UTF-16 code unit can take.
    const fields = {
      title: 'ﷲ'.repeat(60),
      note: 'ﷲ'.repeat(500),
      remind: true,
      photoPath: `${randomUUID()}.heic`,
    };
    for (let index = 0; index < 2000; index += 1) {
      await saveOccasion(repository, createOccasion({ ...fields, id: randomUUID() }));
    }
    expect(device.store.entries.size).toBe(2000);
    expect(Buffer.byteLength([...device.store.entries].flat().join(''))).toBeLessThan(6 * MEGABYTE);
  });
});
