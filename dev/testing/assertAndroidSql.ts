import type { SqlValue } from '@stopfolio/core/foundation/adapters/SqlDatabase';

const MAX_PARAMETER_COUNT = 999;

const UNSUPPORTED_SYNTAX: Record<string, RegExp> = {
  FTS5: /\bfts5\b/i,
  upsert: /\bON\s+CONFLICT\b[^;]*\bDO\b/i,
  RETURNING: /\bRETURNING\b/i,
  'JSON function': /\bjsonb?(_\w+)?\s*\(|->/i,
  'window function': /\b(OVER|FILTER)\s*\(/i,
  'column alteration': /\b(RENAME|DROP)\s+COLUMN\b/i,
  'row value': /\([\w.]+(\s*,\s*[\w.]+)+\)\s*((NOT\s+)?IN\b|[=<>])/i,
  'syntax newer than SQLite 3.9':
    /\b(iif|unixepoch|concat|octet_length)\s*\(|\bNULLS\s+(FIRST|LAST)\b|\b(TRUE|FALSE|STRICT)\b/i,
  'leading keyword': /^\s*(REPLACE|WITH|ROLLBACK|--|\/\*)/i,
};

/** Throws for SQL that react-native-sqlite-storage cannot run on Android 7's SQLite 3.9. */
export function assertAndroidSql(sql: string, parameters: SqlValue[]): void {
  for (const [description, pattern] of Object.entries(UNSUPPORTED_SYNTAX)) {
    if (pattern.test(sql)) {
      throw new Error(`sql (${sql}) is not supported on Android: ${description}`);
    }
  }
  if (parameters.length > MAX_PARAMETER_COUNT) {
    throw new Error(
      `parameter count (${parameters.length}) exceeds Android's limit (${MAX_PARAMETER_COUNT})`,
    );
  }
  if (parameters.includes(null) && !/^\s*(INSERT|UPDATE|DELETE)\b/i.test(sql)) {
    throw new Error(`sql (${sql}) binds null, which Android converts to an empty string`);
  }
}
