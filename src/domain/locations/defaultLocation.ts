import type { Location } from '../../types/location';

export function markDefault(
  locations: readonly Location[],
  defaultId: string | undefined,
): Location[] {
  return locations.map(location => {
    const isDefault = location.id === defaultId;
    // An unchanged location keeps its identity, which memoized scores depend on.
    return location.isDefault === isDefault
      ? location
      : { ...location, isDefault };
  });
}

/** Keeps the first default location, or promotes the oldest when there is none. */
export function ensureOneDefault(locations: readonly Location[]): Location[] {
  const [oldestLocation] = [...locations].sort(
    (first, second) =>
      Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  const defaultLocation =
    locations.find(location => location.isDefault) ?? oldestLocation;
  return markDefault(locations, defaultLocation?.id);
}
