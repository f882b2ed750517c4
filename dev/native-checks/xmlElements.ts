import { XMLParser } from 'fast-xml-parser';

export interface XmlElement {
  tagName: string;
  attributes: Partial<Record<string, string>>;
}

/** Every element of the document, at any depth. Comments are ignored. */
export function listXmlElements(xml: string): XmlElement[] {
  const elements: XmlElement[] = [];
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    updateTag(tagName, _path, attributes = {}) {
      elements.push({ tagName, attributes });
      return tagName;
    },
  }).parse(xml);
  return elements;
}
