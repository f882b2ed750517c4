/** On Linux a browser can report a POSIX name that Intl rejects, such as `C` or `en-US@posix`. */
export function parseBrowserLocale(language: string): Intl.Locale {
  try {
    return new Intl.Locale(language.replace(/[.@].*/, '').replace('_', '-'));
  } catch {
    return new Intl.Locale('en');
  }
}
