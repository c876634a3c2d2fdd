import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';

export const readCsv = (pathInProject) =>
  parse(readFileSync(path.join(__dirname, '../..', pathInProject), 'utf8'), { columns: true });

export const cityRows = readCsv('scripts/tables/cities.csv').map((row) => ({
  ...row,
  id: Number(row.id),
  lat: Number(row.lat),
  lon: Number(row.lon),
}));

/** The largest city of that name, straight from the source table. */
export const cityNamed = (nameEn) =>
  cityRows.filter((row) => row.nameEn === nameEn).sort((a, b) => b.population - a.population)[0];
