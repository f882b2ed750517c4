import { editNativeSource } from '../testing/editNativeSource';
import { checkAndroidProject } from './checkAndroidProject';
import { checkDataKeys } from './checkDataKeys';
import { checkModules } from './checkModules';
import { checkSharedConstants } from './checkSharedConstants';
import { checkSyntax } from './checkSyntax';
import { checkXcodeProject } from './checkXcodeProject';
import { generateSpecs } from './generateSpecs';
import { readNativeSources } from './nativeSources';

const sources = readNativeSources();
const generatedSpecs = generateSpecs();
const checkSignatures = editedSources => checkModules(editedSources, generatedSpecs);

test.each([
  ['syntax error', checkSyntax, 'DeepLink.swift', 'String)', 'String'],
  ['syntax error', checkSyntax, 'MainActivity.kt', /\}\n$/, ''],
  ['closing tag', checkSyntax, 'Info.plist', '</dict>', ''],
  [
    'methods of TripWidgetsModule.mm',
    checkSignatures,
    'TripWidgetsModule.mm',
    'setSummary',
    'putSummary',
  ],
  ['@objc names', checkSignatures, 'TripWidgetsService.swift', 'setSummary:', 'putSummary:'],
  ['methods of TripWidgetsModule.kt', checkSignatures, 'TripWidgetsModule.kt', 'String?', 'String'],
  [
    'DeepLink.swift is not in target',
    checkXcodeProject,
    'pbxproj',
    /.*DeepLink.swift in Sources \*\/,/,
    '',
  ],
  ['Absent.swift is referenced', checkXcodeProject, 'pbxproj', 'path = CardLabel', 'path = Absent'],
  ['asset (Brand)', checkXcodeProject, 'WidgetStyle.swift', 'AccentColor', 'Brand'],
  ['resource (id/countdown)', checkAndroidProject, 'widget_trip.xml', 'id/countdown', 'id/timer'],
  ['class (app.stopfolio.Home)', checkAndroidProject, 'AndroidManifest', '.MainActivity', '.Home'],
  [
    'Swift keys of WidgetTrip',
    checkDataKeys,
    'adapters/WidgetPublisher.ts',
    'packedCount:',
    'doneCount:',
  ],
  ['Kotlin keys of WidgetCard', checkDataKeys, 'WidgetSummary.kt', '"dueMs"', '"due"'],
  ['App Group id', checkSharedConstants, 'Widgets.entitlements', 'group.app', 'group.com'],
  ['URL scheme', checkSharedConstants, 'AndroidManifest', '"stopfolio"', '"trips"'],
  ['matches no route', checkSharedConstants, 'TripShortcuts.swift', '/shortcuts/', '/actions/'],
])('reports "%s"', (expectedMessage, check, pathPattern, search, replacement) => {
  expect(check(sources)).toEqual([]);
  expect(check(editNativeSource(sources, pathPattern, search, replacement)).join()).toContain(
    expectedMessage,
  );
});
