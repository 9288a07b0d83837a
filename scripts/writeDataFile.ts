import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = join(__dirname, '../src/data/generated');

export function writeDataFile(fileName: string, data: object): void {
  const json = JSON.stringify(data);
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), `${json}\n`);
  console.log(`${fileName}: ${Buffer.byteLength(json)} bytes`);
}
