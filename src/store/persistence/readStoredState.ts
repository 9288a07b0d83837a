import { z } from 'zod';
import { DEFAULT_ENTITLEMENT, DEFAULT_SETTINGS } from '../../data/defaults';
import { ensureOneDefault } from '../../domain/locations/defaultLocation';
import type { Location } from '../../types/location';
import type { KeyValueStorage } from '../../types/services';
import type { Settings } from '../../types/settings';
import { parseEnvelope, recoverEnvelope, type Envelope } from './envelope';
import {
  entitlementSchema,
  forecastSchema,
  locationSchema,
  sentAlertSchema,
  settingsSchema,
} from './schemas';
import {
  STORAGE_VERSION,
  STORED_SLICE_NAMES,
  type StoredSliceName,
  type StoredState,
} from './storedState';

export interface StorageContent {
  state: StoredState;
  /** The stored text of each slice of user input that `state` does not represent in full. */
  backups: Partial<Record<StoredSliceName, string>>;
}

function parseValidEntries<Entry>(
  data: unknown,
  entrySchema: z.ZodType<Entry>,
): Entry[] {
  const entries: unknown[] = Array.isArray(data) ? data : [];
  return entries.flatMap(entry => entrySchema.safeParse(entry).data ?? []);
}

function omitDuplicateIds(locations: Location[]): Location[] {
  return locations.filter(
    location => location === locations.find(({ id }) => id === location.id),
  );
}

const locationListSchema = z
  .array(locationSchema)
  .refine(locations => omitDuplicateIds(locations).length === locations.length);

function parseValidSettings(data: unknown): Settings {
  const fields = z.record(z.string(), z.unknown()).safeParse(data).data ?? {};
  const validFields = Object.entries(settingsSchema.shape)
    .filter(([name, schema]) => schema.safeParse(fields[name]).success)
    .map(([name]) => [name, fields[name]] as const);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(validFields) };
}

function isComplete({ version, data }: Envelope, schema: z.ZodType): boolean {
  return version === STORAGE_VERSION && schema.safeParse(data).success;
}

/** Keeps each valid entry of each slice. Rejects only when `storage` rejects. */
export async function readStoredState(
  storage: KeyValueStorage,
): Promise<StorageContent> {
  const texts = await storage.getMany([...STORED_SLICE_NAMES]);
  const locations = await recoverEnvelope(texts.locations, 'list');
  const settings = await recoverEnvelope(texts.settings, 'record');
  const sentAlerts = await recoverEnvelope(texts.sentAlerts, 'list');
  // These two need no recovery, because the next refresh requests them again.
  const forecasts = parseEnvelope(texts.forecasts);
  const entitlement = parseEnvelope(texts.entitlement);

  const backups: StorageContent['backups'] = {};
  if (texts.locations && !isComplete(locations, locationListSchema)) {
    backups.locations = texts.locations;
  }
  if (texts.settings && !isComplete(settings, settingsSchema)) {
    backups.settings = texts.settings;
  }

  const state: StoredState = {
    locations: ensureOneDefault(
      omitDuplicateIds(parseValidEntries(locations.data, locationSchema)),
    ),
    settings: parseValidSettings(settings.data),
    forecasts: parseValidEntries(forecasts.data, forecastSchema),
    entitlement:
      entitlementSchema.safeParse(entitlement.data).data ?? DEFAULT_ENTITLEMENT,
    sentAlerts: parseValidEntries(sentAlerts.data, sentAlertSchema),
  };
  return { state, backups };
}
