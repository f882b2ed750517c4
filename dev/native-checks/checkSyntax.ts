import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import { getSource, listPaths, type NativeSources } from './nativeSources';

registerDynamicLanguage({ kotlin, swift });

export function checkSyntax(sources: NativeSources): string[] {
  const codeProblems = listPaths(sources, /\.(swift|kt)$/).flatMap(path => {
    const root = parse(path.endsWith('.kt') ? 'kotlin' : 'swift', getSource(sources, path)).root();
    return listErrorNodes(root).map(node => `${path}:${node.range().start.line + 1}: syntax error`);
  });
  const xmlProblems = listPaths(sources, /\.(xml|plist|entitlements|xcprivacy|xcscheme)$/).flatMap(
    path => {
      const result = XMLValidator.validate(getSource(sources, path));
      return result === true ? [] : `${path}:${result.err.line}: ${result.err.msg}`;
    },
  );
  return [...codeProblems, ...xmlProblems];
}

/** The parser represents a missing token as an empty leaf, not as an `ERROR` node. */
function listErrorNodes(node: SgNode): SgNode[] {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node] : node.children().flatMap(listErrorNodes);
}
