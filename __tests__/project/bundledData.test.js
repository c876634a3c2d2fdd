import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_LOCATION } from '../../constants/defaultLocation';
import { createCityLocation } from '../support/storedData';

const DATA_DIRECTORY = path.join(__dirname, '../../assets/data');

test.each(readdirSync(DATA_DIRECTORY))(
  '%s matches the output of "npm run data"',
  async (fileName) => {
    const { build } = await import(`../../scripts/builders/${path.parse(fileName).name}`);
    const bundledJson = readFileSync(path.join(DATA_DIRECTORY, fileName), 'utf8').trim();
    // Compared as a boolean, because a diff of two 1 MB strings takes minutes.
    expect(JSON.stringify(build()) === bundledJson).toBe(true);
  },
);

test("the default location matches Tehran's row in the city table", () => {
  expect(DEFAULT_LOCATION).toEqual(createCityLocation('Tehran'));
});
