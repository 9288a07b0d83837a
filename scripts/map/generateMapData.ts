import { writeDataFile } from '../writeDataFile';
import { buildShapeData } from './buildShapeData';
import { buildTownData } from './buildTownData';
import { readSourceTowns } from './readSourceTowns';

const towns = readSourceTowns();
console.log(`${towns.length} towns`);
writeDataFile('towns.json', buildTownData(towns));
writeDataFile('shapes.json', buildShapeData());
