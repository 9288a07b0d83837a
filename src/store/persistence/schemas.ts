import { z } from 'zod';
import { SETTING_RANGES } from '../../data/defaults';
import type { SentAlert } from '../../types/alert';
import type { Entitlement } from '../../types/billing';
import type { Location } from '../../types/location';
import { WIND_UNITS, type Settings } from '../../types/settings';
import { SCORE_IDS } from '../../types/species';
import type { ForecastCache, WeatherHour } from '../../types/weather';
import { isKnownTimeZone } from '../../utils/timeZone';

const dateTimeSchema = z.iso.datetime();
const scoreIdSchema = z.enum(SCORE_IDS);

function createSettingSchema(name: keyof typeof SETTING_RANGES): z.ZodInt {
  return z.int().min(SETTING_RANGES[name].min).max(SETTING_RANGES[name].max);
}

export const locationSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  timeZone: z.string().refine(isKnownTimeZone),
  isDefault: z.boolean(),
  createdAt: dateTimeSchema,
}) satisfies z.ZodType<Location>;

export const settingsSchema = z.object({
  units: z.enum(WIND_UNITS),
  notifyEnabled: z.boolean(),
  notifyThreshold: createSettingSchema('notifyThreshold'),
  notifySpecies: z.array(scoreIdSchema).min(1),
  leadDays: createSettingSchema('leadDays'),
  limitRepeatAlerts: z.boolean(),
  nightOffsetMin: createSettingSchema('nightOffsetMin'),
  appOpens: z.int().min(0),
  hintDismissed: z.boolean(),
  ratingAsked: z.boolean(),
  installedAt: dateTimeSchema.nullable(),
}) satisfies z.ZodType<Settings>;

const weatherHourSchema = z.object({
  locationId: z.string(),
  time: dateTimeSchema,
  tempC: z.number(),
  precipMm: z.number(),
  windKmh: z.number(),
  windDirDeg: z.number().nullable(),
  gustKmh: z.number().nullable(),
  pressureHpa: z.number(),
  cloudPct: z.number().nullable(),
  weatherCode: z.number().nullable(),
}) satisfies z.ZodType<WeatherHour>;

/** Scoring finds hours by binary search. ISO datetimes in UTC sort as text. */
function areHoursAscending(hours: WeatherHour[]): boolean {
  return hours.every(
    ({ time }, index) => time > (hours[index - 1]?.time ?? ''),
  );
}

export const forecastSchema = z.object({
  locationId: z.string(),
  fetchedAt: dateTimeSchema,
  elevationM: z.number(),
  hours: z.array(weatherHourSchema).refine(areHoursAscending),
}) satisfies z.ZodType<ForecastCache>;

export const entitlementSchema = z.object({
  premium: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: dateTimeSchema.nullable(),
  checkedAt: dateTimeSchema,
}) satisfies z.ZodType<Entitlement>;

export const sentAlertSchema = z.object({
  locationId: z.string(),
  date: z.iso.date(),
  speciesId: scoreIdSchema,
  score: z.number(),
  sentAt: dateTimeSchema,
}) satisfies z.ZodType<SentAlert>;
