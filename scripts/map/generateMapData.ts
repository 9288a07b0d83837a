import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildShapeData } from './buildShapeData';
import { buildTownData } from './buildTownData';
import { readSourceTowns } from './readSourceTowns';

const OUTPUT_DIRECTORY = join(__dirname, '../../src/data/generated');

function writeDataFile(fileName: string, data: object): void {
  const json = JSON.stringify(data);
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), `${json}\n`);
  console.log(`${fileName}: ${Buffer.byteLength(json)} bytes`);
}

const towns = readSourceTowns();
console.log(`${towns.length} towns`);
writeDataFile('towns.json', buildTownData(towns));
writeDataFile('shapes.json', buildShapeData());
