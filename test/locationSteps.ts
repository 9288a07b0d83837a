import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../dev/fakes/createFakeDevice';
import type { DeviceSetup } from '../dev/sampleData';
import { pressControl, renderApp } from './renderApp';

export const SEARCH_LABEL = 'Search a town or paste coordinates';

export async function navigateToLocations(): Promise<void> {
  await pressControl('Settings');
  await pressControl(/^Hunting grounds/);
}

export async function openLocations(setup?: DeviceSetup): Promise<FakeDevice> {
  const device = await renderApp(setup);
  await navigateToLocations();
  return device;
}

/** Opens the editor for a new location, as a premium user. */
export async function openEditor(setup?: DeviceSetup): Promise<FakeDevice> {
  const device = await openLocations({ isPremium: true, ...setup });
  await pressControl('Add a hunting ground');
  return device;
}

export async function pressMenuItem(
  locationName: string,
  itemName: string,
): Promise<void> {
  await pressControl(`Options for ${locationName}`);
  await pressControl(itemName);
}

export function getFieldValue(label: string): string {
  return screen.getByLabelText(label).props.value;
}
