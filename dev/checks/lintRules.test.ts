import { spawnSync } from 'node:child_process';

function listRestrictedLines(filePath, lines) {
  const { stdout } = spawnSync(
    'npx',
    ['eslint', '--stdin', '--stdin-filename', filePath, '--format', 'json'],
    { input: lines.join('\n'), encoding: 'utf8' },
  );
  return JSON.parse(stdout)[0]
    .messages.filter(message => message.ruleId.includes('no-restricted'))
    .map(message => lines[message.line - 1]);
}

test.each([
  [
    'mobile/src/screens/sample.ts',
    [
      "import 'axios';",
      "import 'react-native-fs';",
      "import '@stopfolio/dev/fakes/FakeClock';",
      "import '../../platform/createPhoneAdapters';",
      "fetch('/');",
      "globalThis.fetch('/');",
      'new XMLHttpRequest();',
      "new WebSocket('/');",
      "navigator.sendBeacon('/');",
    ],
  ],
  [
    'core/src/trips/sample.ts',
    [
      "import 'react';",
      "import 'node:fs';",
      "import 'axios';",
      "import '../../../mobile/src/App';",
    ],
  ],
])(
  '%s may use neither another network API nor an import against the direction',
  (filePath, lines) => {
    expect(listRestrictedLines(filePath, lines)).toEqual(lines);
  },
);

test('only storage and sync may reach the database', () => {
  const lines = [
    "import '../storage/recordRows';",
    'readRows(store.database);',
    'const { database } = store;',
    "adapters.database.queryRows('SELECT 1');",
    'adapters.database.executeBatch([]);',
    "transaction.statements.push({ sql: 'DELETE FROM outbox' });",
  ];
  expect(listRestrictedLines('core/src/trips/sample.ts', lines)).toEqual(lines);
  expect(listRestrictedLines('core/src/sync/sample.ts', lines)).toEqual([]);
});
