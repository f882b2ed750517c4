import { Platform } from 'react-native';

// On Android, Hermes drops `calendar: 'gregory'`, so a Thai, Persian or Saudi locale keeps its own
// calendar. It honours this other name for the same calendar, with this matcher.
if (Platform.OS === 'android') {
  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct: (DateTimeFormat, [locales, options]) =>
      new DateTimeFormat(
        locales,
        options?.calendar === 'gregory'
          ? { ...options, calendar: 'iso8601', localeMatcher: 'lookup' }
          : options,
      ),
  });
}
