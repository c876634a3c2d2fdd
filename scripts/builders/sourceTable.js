import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';

/**
 * Reads a CSV file of scripts/tables, passing each row through `readRow(row, check)`.
 * A failed `check(condition, message)` stops the build and names the file and the line.
 */
export function readTable(fileName, readRow) {
  const text = readFileSync(path.join(__dirname, '../tables', fileName));
  return parse(text, { columns: true, info: true, bom: true, skip_empty_lines: true }).map(
    ({ record, info }) =>
      readRow(record, (condition, message) => {
        if (!condition) throw new Error(`${fileName}, line ${info.lines}: ${message}`);
      }),
  );
}
