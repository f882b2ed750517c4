import type { SqlStatement } from '@stopfolio/core/foundation/adapters/SqlDatabase';

const MAX_PARAMETER_COUNT = 999;
const INSERT_PATTERN = /^INSERT [^?]* VALUES (\([?, ]+\))$/;

/** Joins consecutive inserts of one form into statements of many rows, to save calls to the driver. */
export function joinInserts(statements: SqlStatement[]): SqlStatement[] {
  const joined: Required<SqlStatement>[] = [];
  statements.forEach(({ sql, parameters = [] }, index) => {
    const last = joined.at(-1);
    const row = sql === statements[index - 1]?.sql && INSERT_PATTERN.exec(sql)?.[1];
    if (last && row && last.parameters.length + parameters.length <= MAX_PARAMETER_COUNT) {
      last.sql += `, ${row}`;
      last.parameters.push(...parameters);
    } else {
      joined.push({ sql, parameters: [...parameters] });
    }
  });
  return joined;
}
