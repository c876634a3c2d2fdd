import { readFileSync } from 'node:fs';
import { screen, within } from '@testing-library/react-native';
import { createOccasion, createSampleOccasions } from '../../dev/sampleOccasions';
import {
  fillFields,
  jumpToMonth,
  launchApp,
  readText,
  restartApp,
  tapElements,
} from '../support/app';
import { PHOTO_FILE } from '../support/filePhotos';

/** 10 Mehr 1405. */
const MARK_ID = 'mark-2026-10-02';

async function createBirthday() {
  const device = await launchApp({ time: '2026-10-01T08:00:00Z', settings: { mode: 'fa' } });
  await tapElements('day-2026-10-02', 'add-occasion', 'occasion-pick-photo');
  await fillFields({ 'occasion-title': 'Birthday' });
  await tapElements('occasion-save');
  return device;
}

const readShownPhoto = () => readFileSync(screen.getByTestId('occasion-photo').props.source.uri);

describe('an occasion with a photo', () => {
  test('has a mark on Month after Save', async () => {
    await createBirthday();
    expect(screen.getByTestId(MARK_ID)).toHaveAccessibleName('Birthday');
  });

  test('shows its photo from the mark 12 months later', async () => {
    await createBirthday();
    await tapElements(...Array(12).fill('month-next'), 'mark-2027-10-02');
    expect(readShownPhoto().equals(readFileSync(PHOTO_FILE))).toBe(true);
  });

  test('loses its mark and its file when deleted', async () => {
    const device = await createBirthday();
    await tapElements(MARK_ID, 'occasion-delete', 'confirm-accept');
    expect(within(screen.getByTestId('month-screen')).queryByTestId(MARK_ID)).toBeNull();
    expect(await device.photos.listPhotos()).toEqual([]);
  });

  test('stays when the deletion is cancelled', async () => {
    await createBirthday();
    await tapElements(MARK_ID, 'occasion-delete', 'confirm-cancel', 'header-back');
    expect(screen.getByTestId(MARK_ID)).toBeOnTheScreen();
  });

  test('keeps only the new file when the photo is replaced', async () => {
    const device = await createBirthday();
    const [oldPath] = await device.photos.listPhotos();
    await tapElements(MARK_ID, 'occasion-edit', 'occasion-pick-photo', 'occasion-save');
    expect(await device.photos.listPhotos()).toEqual([expect.not.stringContaining(oldPath)]);
  });

  test('loses its file when the photo is removed', async () => {
    const device = await createBirthday();
    await tapElements(MARK_ID, 'occasion-edit', 'occasion-remove-photo', 'occasion-save');
    expect(await device.photos.listPhotos()).toEqual([]);
  });

  test('shows its photo after the storage directory moves', async () => {
    const device = await createBirthday();
    device.photos.moveDirectory();
    await restartApp(device);
    await tapElements(MARK_ID);
    expect(readShownPhoto().equals(readFileSync(PHOTO_FILE))).toBe(true);
  });
});

describe('Occasion view', () => {
  async function openOccasion(overrides, settings) {
    await launchApp({ occasions: [createOccasion(overrides)], settings });
    await tapElements('mark-2027-01-12');
  }

  test('shows a placeholder for a missing file', async () => {
    await openOccasion({ photoPath: 'missing.png' });
    expect(screen.getByText('The photo is missing')).toBeOnTheScreen();
  });

  test.each([
    ['birthday', 1345, 'Birthday, turns 60'],
    ['anniversary', 1395, 'Anniversary, 10-year anniversary'],
    ['memorial', 1400, 'Memorial, 5 years since'],
    ['birthday', null, 'Birthday'],
    ['birthday', 1406, 'Birthday'],
  ])('a %s from %s reads "%s" in 1405', async (kind, originYear, expectedText) => {
    await openOccasion({ kind, originYear });
    expect(readText('occasion-count')).toBe(expectedText);
  });

  test('shows user text unchanged', async () => {
    const title = '<b>%{count}</b> $& 42';
    await openOccasion({ title }, { mode: 'fa' });
    expect(readText('occasion-view-title')).toBe(title);
  });

  test('reaches every occasion of a shared mark', async () => {
    const secondOccasion = createOccasion({
      id: 'b',
      title: 'Second',
      basis: 'gregorian',
      month: 1,
      day: 12,
    });
    await launchApp({ occasions: [createOccasion(), secondOccasion] });
    await tapElements('mark-2027-01-12', 'occasion-next');
    expect(readText('occasion-view-title')).toBe('Second');
  });
});

describe('on Month', () => {
  test('occasions are listed under the grid', async () => {
    await launchApp({ occasions: [createOccasion({ title: 'Sara' })] });
    expect(readText('month-events')).toContain('12 JanuarySara');
  });

  test('Day detail lists the occasions of its day', async () => {
    await launchApp({ occasions: [createOccasion({ title: 'Sara' })] });
    await tapElements('day-2027-01-12');
    expect(readText('occasion-item')).toContain('Sara');
  });

  test('a long list continues on the Occasions screen from the same month', async () => {
    const occasions = createSampleOccasions(7).map((occasion) => ({
      ...occasion,
      month: 11,
      day: 20,
    }));
    await launchApp({ occasions: [createOccasion({ title: 'January' }), ...occasions] });
    await tapElements('month-next', 'month-more-occasions');
    expect(screen.getAllByTestId('occasion-item')[0]).toHaveTextContent(/20 Bahman 1405/);
  });

  test.each([
    ['shia', 'mark-2019-06-05'],
    ['ummAlQura', 'mark-2019-06-04'],
  ])('with variant %s, 1 Shawwal 1440 has %s', async (lunarVariant, expectedMarkId) => {
    await launchApp({
      settings: { lunarVariant },
      occasions: [createOccasion({ basis: 'lunar', month: 10, day: 1 })],
    });
    await jumpToMonth(2019, 6);
    expect(screen.getByTestId(/^mark-/).props.testID).toBe(expectedMarkId);
  });
});

describe('Occasions screen', () => {
  const occasions = [
    createOccasion({ id: 'a', title: 'Yesterday', day: 16 }),
    createOccasion({ id: 'b', title: 'تولد علی', day: 22 }),
  ];

  test('lists occasions by next date with the days to go', async () => {
    await launchApp({ occasions });
    await tapElements('open-occasions');
    const [firstItem, secondItem] = screen.getAllByTestId('occasion-item');
    expect(firstItem).toHaveTextContent(/تولد علی.*in 5 days/);
    expect(secondItem).toHaveTextContent(/Yesterday.*in 364 days/);
  });

  test.each(['علي', 'علی  تولد', 'YESTER'])('the query %j finds one occasion', async (query) => {
    await launchApp({ occasions });
    await tapElements('open-occasions');
    await fillFields({ 'occasion-search': query });
    expect(screen.getAllByTestId('occasion-item')).toHaveLength(1);
  });

  test('a search lists every match', async () => {
    // Every third sample is a birthday.
    await launchApp({ occasions: createSampleOccasions(21) });
    await tapElements('open-occasions');
    await fillFields({ 'occasion-search': 'birth' });
    const items = screen.getAllByTestId('occasion-item');
    expect(items).toHaveLength(7);
    items.forEach((item) => expect(item).toHaveTextContent(/Birthday/));
  });

  test('has an empty state', async () => {
    await launchApp();
    await tapElements('open-occasions');
    expect(screen.getByText('No occasions yet')).toBeOnTheScreen();
  });
});
