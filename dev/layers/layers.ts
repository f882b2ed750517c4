/** Stands for every directory of a root that no other layer names. */
export const OTHER_DIRECTORIES = '*';

/** The entries of each source root, from the top layer to the bottom one. */
export const LAYERS: Record<string, string[][]> = {
  'mobile/src': [
    ['App.tsx', 'navigation'],
    ['screens'],
    ['features'],
    ['components', 'hooks'],
    ['services', 'routes'],
    ['theme', 'i18n', 'format', 'adapters'],
  ],
  'core/src': [
    ['exchange'],
    ['extraction'],
    [OTHER_DIRECTORIES],
    ['sync', 'account', 'api'],
    ['storage', 'media'],
    ['records'],
    ['foundation'],
  ],
};
