import { joinSources, listCaptures, type NativeSources } from './nativeSources';
import { compareSets } from './problems';

const SUMMARY_TYPES = ['WidgetSummary', 'WidgetTrip', 'WidgetCard'];
const BILLING_TYPES = 'StoreProduct|StorePurchase';
const SWIFT_DICTIONARY_KEY = /"(\w+)"(?::|\] =)/g;

/** Compares the keys of the objects that cross between TypeScript, Swift and Kotlin. */
export function checkDataKeys(sources: NativeSources): string[] {
  function listKeys(pathPattern: RegExp, keyPattern: RegExp, typePattern?: string): string[] {
    const code = joinSources(sources, pathPattern);
    const bodyPattern = new RegExp(
      `\\n(?:export \\w+|struct|class) (?:${typePattern})\\b[^{]*(\\{[^\\n]*\\};|\\{.*?\\n\\})`,
      'gs',
    );
    return listCaptures(typePattern ? listCaptures(code, bodyPattern).join() : code, keyPattern);
  }
  const listExpectedKeys = (typePattern: string): string[] =>
    listKeys(/^(core|mobile\/platform)\/.*\.ts$/, /[\n{;] +(\w+)\??: /g, typePattern);

  return [
    ...[...SUMMARY_TYPES, 'Departure'].flatMap(type =>
      compareSets(
        `Swift keys of ${type}`,
        listKeys(/\/Shared\//, /\n {2}let (\w+):/g, type),
        listExpectedKeys(type),
      ),
    ),
    ...SUMMARY_TYPES.flatMap(type =>
      compareSets(
        `Kotlin keys of ${type}`,
        listKeys(/\.kt$/, /json\.get\w+\("(\w+)"/g, type),
        // SummaryStore reads the version before it constructs a summary.
        listExpectedKeys(type).filter(key => key !== 'version'),
      ),
    ),
    ...compareSets(
      'Swift billing keys',
      listKeys(/StoreBillingService/, SWIFT_DICTIONARY_KEY),
      // A JWS holds its own signature.
      listExpectedKeys(BILLING_TYPES).filter(key => key !== 'signature'),
    ),
    ...compareSets(
      'Kotlin billing keys',
      listKeys(/BillingConversions/, /\.put\w+\("(\w+)"/g),
      // Play does not report an expiry.
      listExpectedKeys(BILLING_TYPES).filter(key => key !== 'expiresAtMs'),
    ),
    ...compareSets(
      'Swift Vision keys',
      listKeys(/VisionTextService/, SWIFT_DICTIONARY_KEY),
      listExpectedKeys('Vision\\w+'),
    ),
  ];
}
