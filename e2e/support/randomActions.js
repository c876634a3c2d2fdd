import { performSwipe } from './preview';

const TEXT_SAMPLES = [
  '',
  ' ',
  '0',
  '7',
  '۱۲',
  '30',
  '1404',
  '١٣٥٠',
  '2071',
  '-33.9',
  '9'.repeat(30),
  'teh',
  'كرج',
  'Longyearbyen',
  'تولد 🎂',
  '<b>%{count}</b> $&',
  'x'.repeat(600),
];

/** Relative tap weights. Without them the day cells dominate and few occasions are ever saved. */
const TAP_WEIGHTS = [
  [/day-\d/, 0.1],
  [/^(occasion-title|occasion-save|add-occasion)$/, 4],
];

const pickItem = (random, items) => items[Math.floor(random() * items.length)];

function pickWeightedIndex(random, weights) {
  let remaining = random() * weights.reduce((sum, weight) => sum + weight, 0);
  return weights.findIndex((weight) => {
    remaining -= weight;
    return remaining <= 0;
  });
}

async function activateControl(page, random) {
  const sheet = page.getByTestId('sheet');
  const root = (await sheet.count()) > 0 ? sheet.last() : page;
  const controls = root.locator(
    ':is(button, input, textarea, [role=radio], [role=switch]):not([aria-disabled=true]):visible',
  );
  const testIds = await controls.evaluateAll((elements) =>
    elements.map(({ dataset }) => dataset.testid ?? ''),
  );
  const weights = testIds.map(
    (testId) => TAP_WEIGHTS.find(([pattern]) => pattern.test(testId))?.[1] ?? 1,
  );
  const index = pickWeightedIndex(random, weights);

  // The screen can change between the two queries, for example when a GPS fix arrives.
  const target = await controls.evaluateAll((elements, controlIndex) => {
    const element = elements[controlIndex % elements.length];
    element.scrollIntoView({ block: 'center' });
    const { x, y, width, height } = element.getBoundingClientRect();
    return {
      x: x + width / 2,
      y: y + height / 2,
      isInput: element.matches('input, textarea'),
      testId: element.dataset.testid,
    };
  }, index);

  await page.mouse.click(target.x, target.y);
  if (!target.isInput) return `tap ${target.testId}`;

  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.press('Backspace');
  await page.keyboard.insertText(pickItem(random, TEXT_SAMPLES));
  return `type ${target.testId}`;
}

/** Performs one tap, text entry, swipe or restart, and returns its description. */
export async function performRandomAction(page, random) {
  const randomValue = random();
  if (randomValue < 0.02) {
    await page.reload();
    await page.getByTestId('month-title').waitFor();
    return 'restart';
  }
  if (randomValue < 0.07) {
    const [startX, endX] = random() < 0.5 ? [80, 300] : [300, 80];
    await performSwipe(page, { startX, endX, y: 330 });
    return 'swipe';
  }
  return activateControl(page, random);
}
