import { settingsSchema, type Settings } from '../../settings/settings';
import type { PortableSettings } from './tripFileFormat';

/** The settings of a backup that the user has not changed on this device. */
export function selectRestorableSettings(
  restored: PortableSettings,
  current: Settings,
): Partial<Settings> {
  const defaults = settingsSchema.parse({});
  const names = (Object.keys(restored) as (keyof PortableSettings)[]).filter(
    name => JSON.stringify(current[name]) === JSON.stringify(defaults[name]),
  );
  return Object.fromEntries(names.map(name => [name, restored[name]]));
}
