import type { ZodError } from 'zod';

const MAX_ISSUE_COUNT = 5;

export function describeIssues({ issues }: ZodError): string {
  return issues
    .slice(0, MAX_ISSUE_COUNT)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
