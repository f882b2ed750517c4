import { LAYERS, OTHER_DIRECTORIES } from './layers';

/** Both paths are relative to the repository root. */
export interface ImportEdge {
  from: string;
  to: string;
}

export function findLayerViolations(edges: ImportEdge[]): string[] {
  return [
    ...edges.filter(isUpwardImport).map(edge => `upward import: ${formatEdge(edge)}`),
    ...edges.filter(isScreenToScreenImport).map(edge => `screen import: ${formatEdge(edge)}`),
    ...findCycles(edges).map(cycle => `cycle: ${cycle.map(formatEdge).join(', ')}`),
  ];
}

function formatEdge({ from, to }: ImportEdge): string {
  return `${from} → ${to}`;
}

function isUpwardImport({ from, to }: ImportEdge): boolean {
  return Object.keys(LAYERS).some(
    root =>
      from.startsWith(`${root}/`) &&
      to.startsWith(`${root}/`) &&
      getLayerIndex(root, to) < getLayerIndex(root, from),
  );
}

function getLayerIndex(root: string, path: string): number {
  const [entryName = ''] = path.slice(root.length + 1).split('/');
  const layerIndex = [entryName, OTHER_DIRECTORIES]
    .map(name => LAYERS[root]?.findIndex(layer => layer.includes(name)) ?? -1)
    .find(index => index >= 0);
  if (layerIndex === undefined) {
    throw new Error(`path (${path}) belongs to no entry of LAYERS['${root}']`);
  }
  return layerIndex;
}

function isScreenToScreenImport({ from, to }: ImportEdge): boolean {
  return [from, to].every(path => path.startsWith('mobile/src/screens/'));
}

/**
 * Each import counts as an edge between the two entries, files or directories, of its paths'
 * deepest common directory. One search therefore finds file cycles and directory cycles at any depth.
 */
function findCycles(edges: ImportEdge[]): ImportEdge[][] {
  const graph = new Map<string, Map<string, ImportEdge>>();
  for (const edge of edges) {
    const [fromParts, toParts] = [edge.from.split('/'), edge.to.split('/')];
    const depth = fromParts.findIndex((part, index) => part !== toParts[index]) + 1;
    const source = fromParts.slice(0, depth).join('/');
    const targets = graph.get(source) ?? new Map<string, ImportEdge>();
    graph.set(source, targets.set(toParts.slice(0, depth).join('/'), edge));
  }

  const cycles: ImportEdge[][] = [];
  const visitedNodes = new Set<string>();
  function visitNode(node: string, nodeStack: string[], edgeStack: ImportEdge[]): void {
    if (nodeStack.includes(node)) {
      cycles.push(edgeStack.slice(nodeStack.indexOf(node)));
    } else if (!visitedNodes.has(node)) {
      visitedNodes.add(node);
      graph
        .get(node)
        ?.forEach((edge, target) => visitNode(target, [...nodeStack, node], [...edgeStack, edge]));
    }
  }
  graph.forEach((_targets, node) => visitNode(node, [], []));
  return cycles;
}
