import { DomHandler, Parser } from 'htmlparser2';

export type HtmlNode = DomHandler['root']['children'][number];
export type HtmlElement = Extract<HtmlNode, { attribs: unknown }>;

/** Bounds the recursion of every walk, and the parser's own cost per tag. */
const MAX_DEPTH = 400;

class DepthLimitedHandler extends DomHandler {
  override onopentag(name: string, attributes: Record<string, string>): void {
    if (this.tagStack.length > MAX_DEPTH) {
      throw new Error(`element (${name}) is nested deeper than the limit (${MAX_DEPTH})`);
    }
    super.onopentag(name, attributes);
  }
}

/** Builds a tree only: nothing is loaded and no script runs. */
export function parseHtml(html: string): HtmlNode[] {
  const handler = new DepthLimitedHandler();
  new Parser(handler).end(html);
  return handler.root.children;
}

export function isElement(node: HtmlNode): node is HtmlElement {
  return 'attribs' in node;
}
