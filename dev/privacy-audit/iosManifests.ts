import plist from 'plist';
import { getSource, listPaths, type NativeSources } from '../native-checks/nativeSources';
import { compareSets } from '../native-checks/problems';

/** React Native reads the first three. react-native-fs reads the last without declaring it. */
const ACCESSED_API_CATEGORIES = {
  Stopfolio: ['UserDefaults', 'SystemBootTime', 'FileTimestamp', 'DiskSpace'],
  StopfolioWidgets: ['UserDefaults'],
};

interface PrivacyManifest {
  NSPrivacyTracking?: boolean;
  NSPrivacyTrackingDomains?: string[];
  NSPrivacyAccessedAPITypes?: { NSPrivacyAccessedAPIType: string }[];
  NSPrivacyCollectedDataTypes?: {
    NSPrivacyCollectedDataTypeTracking: boolean;
    NSPrivacyCollectedDataTypePurposes: string[];
  }[];
}

/** The Info.plist keys that ask for a permission or enable advertising attribution. */
export function listUsageKeys(sources: NativeSources): string[] {
  return listPaths(sources, /Info\.plist$/)
    .flatMap(path => Object.keys(plist.parse(getSource(sources, path))))
    .filter(key => /UsageDescription|AdNetwork|Attribution/.test(key));
}

export function auditPrivacyManifests(sources: NativeSources): string[] {
  return Object.entries(ACCESSED_API_CATEGORIES).flatMap(([target, categories]) => {
    const path = `mobile/ios/${target}/PrivacyInfo.xcprivacy`;
    const {
      NSPrivacyTracking: isTracking = true,
      NSPrivacyTrackingDomains: trackingDomains = [],
      NSPrivacyAccessedAPITypes: accessedApis = [],
      NSPrivacyCollectedDataTypes: dataTypes = [],
    } = plist.parse(getSource(sources, path)) as PrivacyManifest;
    const declaresTracking =
      isTracking ||
      trackingDomains.length > 0 ||
      dataTypes.some(type => type.NSPrivacyCollectedDataTypeTracking);
    return [
      ...(declaresTracking ? [`${path} must declare no tracking`] : []),
      ...dataTypes.flatMap(type =>
        compareSets(`purposes in ${path}`, type.NSPrivacyCollectedDataTypePurposes, [
          'NSPrivacyCollectedDataTypePurposeAppFunctionality',
        ]),
      ),
      ...compareSets(
        `accessed APIs in ${path}`,
        accessedApis.map(api =>
          api.NSPrivacyAccessedAPIType.replace('NSPrivacyAccessedAPICategory', ''),
        ),
        categories,
      ),
    ];
  });
}
