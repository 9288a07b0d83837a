// No compiler compares the values that TypeScript and the native projects both declare.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { name as appName } from '../../../app.json';
import { TODAY_URL } from '../../../src/data/deepLinks';
import { PRODUCT_IDS } from '../../../src/data/products';
import { colors } from '../../../src/theme/colors';
import { fonts } from '../../../src/theme/typography';
import { widgetColors } from '../../../src/theme/widgetColors';

const ANDROID_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${ANDROID_DIRECTORY}/res`;

function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Returns the first capture group of each match of `pattern` in the file at `path`. */
function listMatches(path: string, pattern: RegExp): string[] {
  return [...readText(path).matchAll(pattern)].map(match => match[1]);
}

test.each([
  'ios/Highseat/AppDelegate.swift',
  `${ANDROID_DIRECTORY}/java/app/highseat/MainActivity.kt`,
])('%s starts the registered root component', path => {
  expect(readText(path)).toContain(`"${appName}"`);
});

test('Info.plist declares the scene delegate, which iOS 27 requires', () => {
  const [className] = listMatches(
    'ios/Highseat/SceneDelegate.swift',
    /^class (\w+)/gm,
  );

  expect(readText('ios/Highseat/Info.plist')).toContain(
    `<string>$(PRODUCT_MODULE_NAME).${className}</string>`,
  );
});

test('the iOS widgets open the URL of Today', () => {
  expect(readText('ios/HighseatWidgets/ScoreWidgetView.swift')).toContain(
    `"${TODAY_URL}"`,
  );
});

test('the StoreKit configuration has the product ids of the app', () => {
  expect(
    listMatches('dev/Highseat.storekit', /"productID" ?: "(.+)"/g),
  ).toEqual(Object.values(PRODUCT_IDS));
});

test('Info.plist registers each font of the theme and the icon font', () => {
  expect(
    listMatches('ios/Highseat/Info.plist', /<string>(.+)\.ttf</g).sort(),
  ).toEqual([...Object.values(fonts), 'MaterialDesignIcons'].sort());
});

test("the SwiftUI palette has the theme's values", () => {
  const themeDeclarations = Object.entries({ ...colors, ...widgetColors }).map(
    ([name, value]) => `${name} = Color(rgb: 0x${value.slice(1)})`,
  );
  const declarations = listMatches(
    'ios/HighseatWidgets/WidgetTheme.swift',
    /let (\w+ = Color\(rgb.+)/g,
  );

  expect(declarations).not.toHaveLength(0);
  expect(themeDeclarations).toEqual(expect.arrayContaining(declarations));
});

test('Swift decodes each field of the widget snapshot', () => {
  const fieldNames = listMatches('src/types/widget.ts', /^ {2}(\w+):/gm);

  expect(
    new Set(
      listMatches('ios/HighseatWidgets/WidgetSnapshot.swift', /let (\w+):/g),
    ),
  ).toEqual(new Set([...fieldNames, 'small', 'medium']));
});

test('Swift decodes each widget icon', () => {
  const iconNames = listMatches('src/types/widget.ts', /^ {2}\| '(\w+)'/gm);

  expect(readText('ios/HighseatWidgets/WidgetSnapshot.swift')).toContain(
    `case ${iconNames.join(', ')}\n`,
  );
});

test.each([
  ['ios/Highseat', 'InfoPlist.strings'],
  ['ios/HighseatWidgets', 'Localizable.strings'],
])('%s has a German text for each key of %s', (directory, fileName) => {
  const keyPattern = /^"(.+?)" =/gm;

  expect(listMatches(`${directory}/de.lproj/${fileName}`, keyPattern)).toEqual(
    listMatches(`${directory}/en.lproj/${fileName}`, keyPattern),
  );
});

test('Android has a German text for each translatable string', () => {
  const namePattern = /<string name="(\w+)">/g;

  expect(
    listMatches(`${RESOURCE_DIRECTORY}/values-de/strings.xml`, namePattern),
  ).toEqual(
    listMatches(`${RESOURCE_DIRECTORY}/values/strings.xml`, namePattern),
  );
});

test('the Android manifest declares a receiver for each widget name of the publisher', () => {
  expect(
    listMatches(
      `${ANDROID_DIRECTORY}/AndroidManifest.xml`,
      /"\.widgets\.(\w+)"/g,
    ),
  ).toEqual(
    listMatches(
      'src/services/widgets/createAndroidWidgetPublisher.tsx',
      /_WIDGET_NAME = '(\w+)'/g,
    ),
  );
});

test.each(readdirSync(`${RESOURCE_DIRECTORY}/xml`))(
  'the preview image of %s exists',
  fileName => {
    const [imageName] = listMatches(
      `${RESOURCE_DIRECTORY}/xml/${fileName}`,
      /@drawable\/(\w+)/g,
    );

    expect(
      existsSync(`${RESOURCE_DIRECTORY}/drawable-nodpi/${imageName}.png`),
    ).toBe(true);
  },
);
