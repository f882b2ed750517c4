import { DateTimeFormat as BundledDateTimeFormat } from '@formatjs/intl-datetimeformat';

/** Zones whose rules the newest releases of the bundled data changed, and an instant that shows it. */
const PROBE_ZONES = [
  'Africa/Casablanca',
  'America/Havana',
  'America/Vancouver',
  'America/Edmonton',
  'America/Winnipeg',
];
const PROBE_DATE = new Date('2027-01-01T20:00Z');

interface OffsetFormat {
  /** Ends with an offset such as `GMT-03:30`. */
  format(date: Date): string;
}

const EngineDateTimeFormat = Intl.DateTimeFormat;
let hasCurrentRules: boolean | undefined;

// @date-fns/tz reads offsets from `timeZoneName: 'longOffset'`, which Hermes formats unreliably.
Intl.DateTimeFormat = new Proxy(EngineDateTimeFormat, {
  construct: (_target, [locales, options]) =>
    options?.timeZoneName === 'longOffset'
      ? createOffsetFormat(options.timeZone)
      : new EngineDateTimeFormat(locales, options),
  // FormatJS's data files register themselves through static methods of the global constructor.
  get: (_target, key) =>
    Reflect.get(key in EngineDateTimeFormat ? EngineDateTimeFormat : BundledDateTimeFormat, key),
});

/** A phone that knows the newest bundled rules may know later ones too. An older one does not. */
function createOffsetFormat(timeZone: string): OffsetFormat {
  hasCurrentRules ??= PROBE_ZONES.every(agreesWithBundledRules);
  const [createPreferred, createOther] = hasCurrentRules
    ? [createEngineFormat, createBundledFormat]
    : [createBundledFormat, createEngineFormat];
  try {
    return createPreferred(timeZone);
  } catch {
    // Each rejects some zone names that the other knows.
    return createOther(timeZone);
  }
}

function agreesWithBundledRules(timeZone: string): boolean {
  const [engineText, bundledText] = [createEngineFormat, createBundledFormat].map(
    createFormat => createFormat(timeZone).format(PROBE_DATE).split('GMT')[1] || '+00:00',
  );
  return engineText === bundledText;
}

function createBundledFormat(timeZone: string): OffsetFormat {
  return new BundledDateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
}

/** Derives the offset from the zone's wall clock, which Hermes formats correctly. */
function createEngineFormat(timeZone: string): OffsetFormat {
  const fields = ['year', 'month', 'day', 'hour', 'minute'];
  const wallClock = new EngineDateTimeFormat('en-US', {
    ...Object.fromEntries(fields.map(field => [field, 'numeric'])),
    hour12: false,
    timeZone,
  });
  return {
    format(date) {
      const [month, day, year, hour, minute] = wallClock.format(date).match(/\d+/g)!.map(Number);
      const wallTimeMs = Date.UTC(year!, month! - 1, day, hour! % 24, minute);
      const offsetMs = wallTimeMs - new Date(date).setUTCSeconds(0, 0);
      return `GMT${offsetMs < 0 ? '-' : '+'}${new Date(Math.abs(offsetMs)).toISOString().slice(11, 16)}`;
    },
  };
}
