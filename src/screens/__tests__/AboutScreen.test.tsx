import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../dev/fakes/createFakeDevice';
import { pressControl, renderApp } from '../../../test/renderApp';

async function openPageOffline(
  title: string,
  languageCode = 'en',
): Promise<FakeDevice> {
  const device = await renderApp({ weatherMode: 'offline', languageCode });
  await pressControl(/^(Settings|Einstellungen)$/);
  await pressControl(title);
  return device;
}

test.each([
  ['How the score works', /^Every hour starts at 50$/],
  ['How the score works', /^40–69$/],
  ['How the score works', /^−20 to \+10$/],
  ['Disclaimers', /not your chance of success/],
  ['Disclaimers', /never a permission to hunt/],
  ['Disclaimers', /not a scientifically proven sign/],
  ['Privacy', /coordinates, rounded to about 1 km/],
  ['Terms', /renews automatically until you cancel/],
  ['Data sources', /^Weather data by Open-Meteo.com$/],
])('"%s" shows %s offline', async (title, expectedText) => {
  await openPageOffline(title);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('uses German on a German device', async () => {
  await openPageOffline('Datenschutz', 'de');

  expect(
    screen.getByRole('heading', { name: 'Dein Standort' }),
  ).toBeOnTheScreen();
});

test.each([
  ['GeoNames, Source', 'https://www.geonames.org/'],
  [
    'Antwerp, Belgium, Source',
    'https://ipt.inbo.be/resource?r=muntjac_antwerp',
  ],
  ['GeoNames, CC BY 4.0', 'https://creativecommons.org/licenses/by/4.0/'],
])('the link "%s" opens %s', async (name, expectedUrl) => {
  const device = await openPageOffline('Data sources');

  await pressControl(name, 'link');

  expect(device.getState().openedUrls).toEqual([expectedUrl]);
});

describe('Licences', () => {
  const LIBRARY_LABEL = '@babel/code-frame, MIT';
  const LICENSE_TEXT = /^Permission is hereby granted/;

  test('shows the text of a library on a press', async () => {
    await openPageOffline('Licences');

    await pressControl(LIBRARY_LABEL);

    expect(screen.getByText(LICENSE_TEXT)).toBeOnTheScreen();
  });

  test('hides the text on a second press', async () => {
    await openPageOffline('Licences');
    await pressControl(LIBRARY_LABEL);

    await pressControl(LIBRARY_LABEL);

    expect(screen.queryByText(LICENSE_TEXT)).not.toBeOnTheScreen();
  });
});

test('returns to Settings', async () => {
  await openPageOffline('Terms');

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
