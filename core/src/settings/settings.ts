import * as z from 'zod';
import { REQUEST_PURPOSES, type RequestPurpose } from '../api/requestPurposes';
import { allowNull, currencyCodeSchema } from '../records/fieldSchemas';

export const THEME_PREFERENCES = ['system', 'light', 'dark', 'monochrome'] as const;

/** Device-local preferences. A null value follows the device's region or the build. */
export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES).default('system'),
  homeCurrency: allowNull(currencyCodeSchema),
  temperatureUnit: allowNull(z.enum(['celsius', 'fahrenheit'])),
  cardGrouping: z.enum(['type', 'day']).default('type'),
  serverOrigin: allowNull(z.string()),
  staysOffline: z.boolean().default(false),
  disabledPurposes: z.array(z.enum(REQUEST_PURPOSES)).default([]),
  /** Whether Apple's or Google's map may be mounted; null until the user has been asked. */
  allowsSystemMaps: allowNull(z.boolean()),
  /** Opt-in to the Play services document scanner on Android. */
  allowsGoogleScanner: z.boolean().default(false),
  showsCountdownNotification: z.boolean().default(false),
  showsLiveActivity: z.boolean().default(true),
});

export type Settings = z.output<typeof settingsSchema>;

export function isPurposeAllowed(settings: Settings, purpose: RequestPurpose): boolean {
  return !settings.staysOffline && settings.disabledPurposes.every(other => other !== purpose);
}
