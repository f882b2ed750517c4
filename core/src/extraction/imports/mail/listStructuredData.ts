import { DomUtils } from 'htmlparser2';
import { parseOptionalJson, type JsonObject } from '../values/looseJson';
import { isElement, parseHtml, type HtmlElement, type HtmlNode } from './htmlTree';

const ENTITY_PATTERN = /&#?\w{2,8};/g;

/** The JSON-LD blocks of a page, and its microdata items in the same shape. */
export function listStructuredData(nodes: HtmlNode[]): unknown[] {
  const items: unknown[] = [];
  function visitNodes(children: HtmlNode[], owner: JsonObject | null): void {
    for (const element of children.filter(isElement)) {
      const { itemscope, itemtype, itemprop = '', type = '' } = element.attribs;
      if (element.name === 'script' && /ld\+json/i.test(type)) {
        items.push(parseScript(DomUtils.textContent(element)));
      }
      const item: JsonObject | null =
        (itemscope ?? itemtype) === undefined
          ? null
          : Object.assign(Object.create(null), { '@type': itemtype });
      const names = itemprop.split(/\s+/).filter(name => /^\w+$/.test(name));
      if (owner && names.length > 0) {
        const value = item ?? getPropertyValue(element);
        names.forEach(name => ((owner[name] ??= []) as unknown[]).push(value));
      } else if (item) {
        items.push(item);
      }
      visitNodes(element.children, item ?? owner);
    }
  }
  visitNodes(nodes, null);
  return items.flat();
}

function getPropertyValue(element: HtmlElement): string {
  const { content, datetime, href, itemprop = '' } = element.attribs;
  // A hotel's name or phone number is often the text of a link.
  const link = element.name === 'link' || /url$/i.test(itemprop) ? href : undefined;
  return content ?? datetime ?? link ?? DomUtils.textContent(element);
}

function parseScript(script: string): unknown {
  // Mail templates escape values for HTML even within a script.
  const json = script
    .replace(/<!\[CDATA\[|\]\]>|<!--|-->/g, '')
    .replace(ENTITY_PATTERN, entity =>
      JSON.stringify(DomUtils.textContent(parseHtml(entity))).slice(1, -1),
    );
  return parseOptionalJson(json);
}
