import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/** SQLSTATE: connection exception, insufficient resources, operator intervention, idle timeout. */
const OUTAGE_CODE_PATTERN = /^(08|53|57|25P03)/;

/** Whether a query failed through the state of the database or its connection, not its content. */
export function isDatabaseOutage(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    (!(error.cause instanceof DatabaseError) || OUTAGE_CODE_PATTERN.test(error.cause.code ?? ''))
  );
}
