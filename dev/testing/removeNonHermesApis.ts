// Deletes the APIs that Hermes lacks and the phone entry point does not polyfill, so that a test
// fails where a phone would.
const MISSING_APIS: [owner: object, names: string[]][] = [
  [Intl, ['DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'supportedValuesOf']],
  [Intl.NumberFormat.prototype, ['formatToParts']],
  [Array.prototype, ['toSorted']],
  [globalThis, ['structuredClone', 'TextDecoder']],
];

for (const [owner, names] of MISSING_APIS) {
  names.forEach(name => Reflect.deleteProperty(owner, name));
}
