import { DateTimeFormat as PolyfilledDateTimeFormat } from '@formatjs/intl-datetimeformat';

// @date-fns/tz reads offsets from `timeZoneName: 'longOffset'`, which Hermes formats unreliably.
// FormatJS serves that one option. Hermes keeps the rest, because only it has the user's locale.
Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
  construct(EngineDateTimeFormat, [locales, options]) {
    if (options?.timeZoneName !== 'longOffset') {
      return new EngineDateTimeFormat(locales, options);
    }
    try {
      return new PolyfilledDateTimeFormat('en', options);
    } catch {
      // FormatJS rejects `GMT` and zones newer than its data, either of which a device can report.
      return new EngineDateTimeFormat(locales, options);
    }
  },
  // FormatJS's data files register themselves through static methods of the global constructor.
  get: (EngineDateTimeFormat, key) =>
    Reflect.get(key in EngineDateTimeFormat ? EngineDateTimeFormat : PolyfilledDateTimeFormat, key),
});
