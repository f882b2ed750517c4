import { cruise, type ICruiseResult } from 'dependency-cruiser';
import { findLayerViolations } from './findLayerViolations';
import { LAYERS } from './layers';

const { output } = await cruise(Object.keys(LAYERS), {
  includeOnly: `^(${Object.keys(LAYERS).join('|')})/`,
  exclude: '\\.test\\.tsx?$',
  tsPreCompilationDeps: true,
});
const edges = (output as ICruiseResult).modules.flatMap(({ source, dependencies }) =>
  dependencies.map(({ resolved }) => ({ from: source, to: resolved })),
);
if (edges.length === 0) {
  throw new Error('dependency-cruiser found no import in the roots of LAYERS');
}
const violations = findLayerViolations(edges);
console.log([...violations, `${edges.length} imports, ${violations.length} violations`].join('\n'));
process.exitCode = violations.length === 0 ? 0 : 1;
