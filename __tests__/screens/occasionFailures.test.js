import { screen } from '@testing-library/react-native';
import { fillFields, launchApp, restartApp, tapElements } from '../support/app';
import { injectFailure, listPendingRequests, listStoredOccasions } from '../support/testDevice';

async function addOccasion(cellId, title) {
  await tapElements(cellId, 'add-occasion', 'occasion-pick-photo', 'occasion-remind');
  await fillFields({ 'occasion-title': title });
  await tapElements('occasion-save');
}

const OPERATIONS = {
  add: () => addOccasion('day-2027-01-30', 'New'),
  async edit() {
    await tapElements('mark-2027-01-25', 'occasion-edit', 'occasion-pick-photo');
    await fillFields({ 'occasion-title': 'New' });
    await tapElements('occasion-save');
  },
  delete: () => tapElements('mark-2027-01-25', 'occasion-delete', 'confirm-accept'),
};

async function launchAppWithSavedOccasion() {
  const device = await launchApp();
  await addOccasion('day-2027-01-25', 'Old');
  return device;
}

async function runOperationWithFailure(operation, step) {
  const device = await launchAppWithSavedOccasion();
  const [adapterName, methodName] = step.split('.');
  injectFailure(device[adapterName], methodName);
  await OPERATIONS[operation]();
  return device;
}

describe.each([
  ['add', 'photos.importPhoto', /photo could not be copied/, ['Old']],
  ['add', 'store.setValue', /could not be saved/, ['Old']],
  ['add', 'notifications.scheduleRequest', /notifications could not be updated/, ['Old', 'New']],
  ['add', 'notifications.listPendingIds', /notifications could not be updated/, ['Old', 'New']],
  ['edit', 'photos.importPhoto', /photo could not be copied/, ['Old']],
  ['edit', 'store.setValue', /could not be saved/, ['Old']],
  ['edit', 'photos.deletePhoto', /old photo could not be removed/, ['New']],
  ['edit', 'notifications.scheduleRequest', /notifications could not be updated/, ['New']],
  ['delete', 'store.removeValue', /could not be deleted/, ['Old']],
  ['delete', 'photos.deletePhoto', /old photo could not be removed/, []],
  ['delete', 'notifications.cancelRequest', /notifications could not be updated/, []],
])('%s with a failure in %s', (operation, step, expectedMessage, expectedTitles) => {
  test('tells the user', async () => {
    await runOperationWithFailure(operation, step);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('has matching records, files and notifications after a restart', async () => {
    const device = await runOperationWithFailure(operation, step);
    await restartApp(device);

    const occasions = listStoredOccasions(device);
    const photoPaths = await device.photos.listPhotos();
    expect(occasions.map(({ title }) => title)).toEqual(expectedTitles);
    expect(photoPaths.sort()).toEqual(occasions.map(({ photoPath }) => photoPath).sort());
    expect(listPendingRequests(device).map(({ title }) => title)).toEqual(expectedTitles);
  });
});

test.each(['photos.importPhoto', 'store.setValue'])(
  'the editor keeps its input for a retry after a failure in %s',
  async (step) => {
    const device = await runOperationWithFailure('add', step);
    await tapElements('occasion-save');
    expect(listStoredOccasions(device)[1]).toMatchObject({
      title: 'New',
      photoPath: expect.any(String),
    });
  },
);

describe('when the records cannot be read at start', () => {
  async function restartAppWithFailure(methodName) {
    const device = await launchAppWithSavedOccasion();
    const spy = jest
      .spyOn(device.store, methodName)
      .mockRejectedValue(new Error('Injected failure'));
    await restartApp(device);
    spy.mockRestore();
    return device;
  }

  test.each(['listKeys', 'getValues'])(
    'a failure in %s keeps the pending reminder',
    async (methodName) => {
      const device = await restartAppWithFailure(methodName);
      expect(listPendingRequests(device)).toMatchObject([{ title: 'Old' }]);
    },
  );

  test('"Try again" loads them', async () => {
    await restartAppWithFailure('listKeys');
    await tapElements('reload-occasions');
    expect(screen.getByTestId('mark-2027-01-25')).toBeOnTheScreen();
  });
});
