import { writeFileSync } from 'node:fs';
import path from 'node:path';

// In this order, and loaded one at a time: later builders use engines that read earlier files.
const DATA_FILES = [
  'zoneNames',
  'solarTerms',
  'solarYearStarts',
  'ummAlQuraMonths',
  'iranLunarMonths',
  'sunSamples',
  'iranHolidays',
  'magneticModel',
  'cities',
];

for (const name of DATA_FILES) {
  const json = `${JSON.stringify(require(`./builders/${name}`).build())}\n`;
  writeFileSync(path.join(__dirname, '../assets/data', `${name}.json`), json);
  console.log(`${name}.json: ${Math.ceil(Buffer.byteLength(json) / 1024)} KB`);
}
