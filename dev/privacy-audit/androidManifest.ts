import { listMissing } from '../native-checks/problems';
import { listXmlElements, type XmlElement } from '../native-checks/xmlElements';
import androidRemovals from './allowlists/androidRemovals.json';

const REQUIRED_METADATA = [
  'android.webkit.WebView.MetricsOptOut=true',
  'android.webkit.WebView.EnableSafeBrowsing=false',
];
const REQUIRED_APPLICATION_ATTRIBUTES = [
  'android:dataExtractionRules',
  'android:fullBackupContent',
];

/** The permissions of `manifest` that remain after it is merged with `appManifest`. */
export function listMergedPermissions(manifest: string, appManifest: string): string[] {
  const removedNames = listXmlElements(appManifest).filter(isRemoval).map(getName);
  return listXmlElements(manifest)
    .filter(element => element.tagName.startsWith('uses-permission'))
    .map(getName)
    .filter(name => !removedNames.includes(name));
}

export function auditAppManifest(appManifest: string): string[] {
  const elements = listXmlElements(appManifest);
  return [
    ...listMissing(
      Object.keys(androidRemovals),
      elements.filter(isRemoval).map(element => `${element.tagName} ${getName(element)}`),
      name => `AndroidManifest.xml must remove (${name})`,
    ),
    ...listMissing(
      REQUIRED_METADATA,
      elements.map(element => `${getName(element)}=${element.attributes['android:value']}`),
      entry => `AndroidManifest.xml must set meta-data (${entry})`,
    ),
    ...listMissing(
      REQUIRED_APPLICATION_ATTRIBUTES,
      elements.flatMap(element => Object.keys(element.attributes)),
      name => `AndroidManifest.xml must limit backups with (${name})`,
    ),
  ];
}

function isRemoval({ attributes }: XmlElement): boolean {
  return attributes['tools:node'] === 'remove';
}

function getName({ attributes }: XmlElement): string {
  return attributes['android:name'] ?? '';
}
