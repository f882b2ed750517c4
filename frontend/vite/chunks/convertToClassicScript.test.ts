import { execFileSync } from 'node:child_process';
import { convertToClassicScript } from './convertToClassicScript';

const toUrl = code => JSON.stringify(`data:text/javascript;base64,${btoa(code)}`);

test('keeps imports, import.meta and exports that are assigned later', () => {
  const { script, module } = convertToClassicScript(
    `import{sep as s}from"node:path/posix";var late;const scheme=import.meta.url.slice(0,4),init=()=>{late=s+1};export{late as a,scheme,init};`,
    'evaluateChunk',
  );
  const program = `await import('node:vm').then(vm => vm.runInThisContext(${JSON.stringify(script)}));
    const chunk = await import(${toUrl(module)});
    console.log([chunk.scheme, chunk.a, chunk.init(), chunk.a].join());`;
  expect(
    execFileSync(process.execPath, ['--input-type=module'], { input: program, encoding: 'utf8' }),
  ).toBe('data,,,/1\n');
});

test('refuses an export whose changes it cannot follow', () => {
  expect(() => convertToClassicScript('let a=0;a++;export{a};', 'evaluateChunk')).toThrow(
    'export (a)',
  );
});
