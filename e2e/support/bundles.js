import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../dist');

/** Returns the path of the Hermes bytecode written by `npm run export:phones`. */
export function getBundlePath(platform) {
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
  );
  return path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
}
