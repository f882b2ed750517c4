/**
 * Describes an error for the log by its class, code and stack frames. The message is left out:
 * database and parser errors quote the user's data in it.
 */
export function describeError(error: unknown): string {
  const {
    constructor,
    message = '',
    stack = '',
    code,
    cause,
  } = Object(error) as Partial<NodeJS.ErrnoException>;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '));
  return [
    `${constructor?.name}${code ? ` (${code})` : ''}`,
    ...frames,
    ...(cause ? [`caused by ${describeError(cause)}`] : []),
  ].join('\n');
}
