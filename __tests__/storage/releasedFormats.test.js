import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { createOccasionRepository } from '../../storage/occasionRepository';
import { loadSettings } from '../../storage/settings';
import release100 from '../fixtures/storage-1.0.0.json';

// Add a fixture for each release that changes the format. Never edit its `storedValues`.
describe.each([['1.0.0', release100]])('data stored by release %s', (_version, fixture) => {
  async function loadOccasions() {
    const photos = {
      listPhotos: async () => fixture.photoFiles,
      deletePhoto: jest.fn(async () => {}),
    };
    const repository = createOccasionRepository({
      store: createMemoryStore(fixture.storedValues),
      photos,
    });
    await repository.loadOccasions();
    return { occasions: repository.state.getValue().occasions, photos };
  }

  test('keeps every setting', async () => {
    expect(await loadSettings(createMemoryStore(fixture.storedValues))).toMatchObject(
      fixture.expectedSettings,
    );
  });

  test('keeps every occasion', async () => {
    expect((await loadOccasions()).occasions).toMatchObject(fixture.expectedOccasions);
  });

  test('keeps every photo', async () => {
    expect((await loadOccasions()).photos.deletePhoto).not.toHaveBeenCalled();
  });
});
