/// <reference path="./html-encoding-sniffer.d.ts" />
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { XMLParser, XMLValidator, type ValidationError } from 'fast-xml-parser';
import sniffEncoding from 'html-encoding-sniffer';
import { notGpx } from './limits';

/** fast-xml-parser's ordered form: an element holds its content under its own name. */
export type XmlNode = { [tag: string]: XmlNode[] | undefined } & {
  ':@'?: Record<string, string | undefined>;
  '#text'?: string;
};

interface GpxPiece {
  /** What the `gpx` element holds. */
  content: XmlNode[];
  /** A trk or rte at its very start carries on from the piece before. */
  continues: boolean;
  fractionRead: number;
}

const PIECE_LENGTH = 64_000;
const WEB_PAGE = /^<(!doctype )?html\b/i;
const ANCESTORS: Record<string, string[]> = {
  trkpt: ['gpx', 'trk', 'trkseg'],
  rtept: ['gpx', 'rte'],
  wpt: ['gpx'],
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

const isWellFormed = (xml: string): boolean => XMLValidator.validate(xml) === true;

/** Why a file is not well-formed XML, where a rider can do something about it. */
function causeOfDamage(xml: string): string | undefined {
  if (xml === '') return 'The file is empty. Download it again.';
  if (xml.startsWith('%PDF')) return 'This is a PDF. Look for a .gpx download.';
  if (WEB_PAGE.test(xml)) return 'This is a web page. Download the file that it links to.';
  if (!/<(\w{1,40}:)?gpx\b/.test(xml)) return undefined;
  if (!/<\/(\w{1,40}:)?gpx\s*>/.test(xml)) return 'The file is cut off. Download it again.';
  const { err } = XMLValidator.validate(xml) as ValidationError;
  return err?.msg.includes("'&'")
    ? `Line ${err.line} has an “&” that must be written “&amp;”.`
    : err && `Its XML is damaged at line ${err.line}.`;
}

function contentOf(xml: string): XmlNode[] {
  try {
    const root = (parser.parse(xml) as XmlNode[]).find((node) => node.gpx);
    if (root?.gpx) return root.gpx;
  } catch {
    // The parser throws on deep nesting and on reserved names.
  }
  throw notGpx();
}

/** The next place before a point, with the tags that close the document there and reopen it. */
function findCut(
  xml: string,
  from: number,
): { at: number; close: string; open: string } | undefined {
  const pointTag = /<([\w-]{1,40}:)?(trkpt|rtept|wpt)\s/g;
  pointTag.lastIndex = from;
  const match = pointTag.exec(xml);
  if (!match) return undefined;
  const [, prefix = '', point] = match;
  const path = ANCESTORS[point];
  return {
    at: match.index,
    open: path.reduce((tags, tag) => `${tags}<${prefix}${tag}>`, ''),
    close: path.reduce((tags, tag) => `</${prefix}${tag}>${tags}`, ''),
  };
}

/**
 * Parses a file as a series of small documents, so that a phone never holds the tree of a large
 * one, and can draw and record between them.
 */
export function* parseInPieces(bytes: Uint8Array): Generator<GpxPiece, void> {
  const xml = legacyHookDecode(bytes, sniffEncoding(bytes, { xml: true })).trim();
  if (xml.includes('<!ENTITY')) throw notGpx();
  let start = { at: 0, open: '' };
  for (let cut; (cut = findCut(xml, start.at + PIECE_LENGTH)); start = cut) {
    const piece = start.open + xml.slice(start.at, cut.at) + cut.close;
    // The cut may have fallen inside a comment, so the rest is judged as a whole.
    if (!isWellFormed(piece)) break;
    yield { content: contentOf(piece), continues: start.at > 0, fractionRead: cut.at / xml.length };
  }
  const rest = start.open + xml.slice(start.at);
  if (!isWellFormed(rest) || WEB_PAGE.test(xml)) throw notGpx(causeOfDamage(xml));
  yield { content: contentOf(rest), continues: start.at > 0, fractionRead: 1 };
}
