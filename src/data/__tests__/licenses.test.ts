import { dependencies } from '../../../package.json';
import licenseData from '../generated/licenses.json';

function getLicenseText(name: string): string {
  return licenseData.libraries
    .find(library => library.name === name)!
    .paragraphIndexes.map(index => licenseData.paragraphs[index])
    .join('\n');
}

test('`npm run generate:licenses` has listed each production dependency', () => {
  expect(licenseData.libraries.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

test('gives a package without a licence file the text of its repository', () => {
  expect(getLicenseText('@react-native/virtualized-lists')).toBe(
    getLicenseText('react-native'),
  );
});

test('gives another package without a licence file the SPDX text with its author', () => {
  expect(getLicenseText('boolbase')).toMatch(
    /Copyright \(c\) Felix Boehm\nPermission to use/,
  );
});
