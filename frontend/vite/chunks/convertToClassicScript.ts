import { parseSync, traverse, type types } from '@babel/core';

type Edit = Pick<types.Node, 'start' | 'end'> & { text: string };

/**
 * Splits a bundled ES module into a classic script that holds its code, and a module that runs that
 * code and has the same exports. Chromium keeps compiled code for a classic script that a service
 * worker has stored, but compiles a module again at every start.
 */
export function convertToClassicScript(
  code: string,
  functionName: string,
): { script: string; module: string } {
  const edits: Edit[] = [];
  const declarations: string[] = [];
  const exportedNames = new Set<string>();
  /** Each parameter of the script's function, with the expression that the module passes. */
  const parameters = new Map([['importMeta', 'import.meta']]);
  function moveDeclaration({ node: { start, end } }: { node: types.Node }): void {
    declarations.push(code.slice(start!, end!));
    edits.push({ start, end, text: '' });
  }
  traverse(parseSync(code, { babelrc: false, configFile: false })!, {
    ImportDeclaration(path) {
      moveDeclaration(path);
      path.node.specifiers.forEach(({ local: { name } }) => parameters.set(name, name));
    },
    ExportNamedDeclaration: moveDeclaration,
    ExportSpecifier({
      node: {
        local: { name },
      },
      scope,
    }) {
      exportedNames.add(name);
      // The bundler initializes some modules on first use, so each assignment updates the export.
      for (const { node } of scope.getBinding(name)!.constantViolations) {
        if (
          node.type !== 'AssignmentExpression' ||
          node.operator !== '=' ||
          node.left.type !== 'Identifier'
        ) {
          throw new Error(`export (${name}) is changed by an unsupported ${node.type}`);
        }
        parameters.set(`publish_${name}`, `exportedValue=>${name}=exportedValue`);
        edits.push(
          { start: node.start, end: node.start, text: `publish_${name}(` },
          { start: node.end, end: node.end, text: ')' },
        );
      }
    },
    MetaProperty({ node: { start, end, meta } }) {
      if (meta.name === 'import') {
        edits.push({ start, end, text: 'importMeta' });
      }
    },
  });
  const body = edits
    .sort((left, right) => right.start! - left.start!)
    .reduce(
      (result, { start, end, text }) => result.slice(0, start!) + text + result.slice(end!),
      code,
    );
  const names = [...exportedNames];
  return {
    script: `function ${functionName}(${[...parameters.keys()]}){"use strict";${body}\n;return[${names}]}`,
    module: `var[${names}]=${functionName}(${[...parameters.values()]});${declarations.join('')}`,
  };
}
