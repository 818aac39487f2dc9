import { XMLParser } from 'fast-xml-parser';
import { notValid } from './limits';

/** fast-xml-parser's ordered form: an element holds its content under its own name. */
export type XmlNode = { [tag: string]: XmlNode[] | undefined } & {
  ':@'?: Record<string, string | undefined>;
  '#text'?: string;
};

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  // Trimming would also take the spaces between a name's text and its CDATA.
  trimValues: false,
  htmlEntities: true,
  // The rest saves work on each point.
  jPath: false,
  tagValueProcessor: () => undefined,
  attributeValueProcessor: () => undefined,
  processEntities: { allowedTags: ['name', 'desc', 'cmt', 'sym', 'type'] },
  stopNodes: ['gpx.trk.trkseg.trkpt.extensions'],
});

export function childOf(content: readonly XmlNode[], tag: string): XmlNode[] {
  for (let i = 0; i < content.length; i++) {
    const child = content[i][tag];
    if (child) return child;
  }
  return [];
}

export function textOf(content: readonly XmlNode[], tag: string): string {
  const parts = childOf(content, tag);
  let text = '';
  for (let i = 0; i < parts.length; i++) text += parts[i]['#text'] ?? '';
  return text.trim();
}

export const descendants = (content: readonly XmlNode[], tag: string): XmlNode[] =>
  content.flatMap((node) =>
    node[tag] ? [node] : descendants(Object.values(node).find(Array.isArray) ?? [], tag),
  );

/** What the `gpx` element of a well-formed document holds. */
export function contentOf(xml: string): XmlNode[] {
  try {
    const root = (parser.parse(xml) as XmlNode[]).find((node) => node.gpx);
    if (root?.gpx) return root.gpx;
  } catch {
    // The parser throws on reserved names.
  }
  throw notValid('GPX');
}
