import { XMLValidator, type ValidationError } from 'fast-xml-parser';
import { checkGpxLimit, CUT_OFF, notValid, type FileFormat } from './limits';

export interface XmlLayout {
  format: FileFormat;
  /** The elements that a piece may end inside, with the root first. */
  containers: readonly string[];
  /** Reads some elements itself, starting at a tag, and gives the XML that stands for them. */
  shortcut?: (tag: string, text: string, at: number) => { xml: string; end: number } | undefined;
}

/** A small, well-formed document. */
interface XmlPiece {
  xml: string;
  /** How many elements carry on from the piece before, and into the next. */
  openBefore: number;
  openAfter: number;
}

/** A piece ends at whichever comes first: so much to parse, or so much of the file. */
const PIECE_LENGTH = { xml: 6000, written: 250_000 };
const MAX_DEPTH = 64;
const SECTION_ENDS: Record<string, string> = { '<!--': '-->', '<![CDATA[': ']]>', '<?': '?>' };
const WEB_PAGE = 'This is a web page. Download the file that it links to.';

const localName = (tag: string): string => tag.slice(tag.indexOf(':') + 1);

class XmlCutter {
  private readonly path: string[] = [];
  /** How many of `path`, from the root on, are containers. */
  private containerDepth = 0;
  private reopened: string[] = [];
  private hasRoot = false;
  private linesBefore = 0;
  /** The piece so far: as it will be parsed, and as the file has it. */
  private xml = '';
  private written = '';
  /** A tag or comment whose end has yet to come. */
  private rest = '';

  constructor(private readonly layout: XmlLayout) {}

  *add(more: string): Generator<XmlPiece> {
    const text = this.rest + more;
    const markup = /<(?:(\/?)([^\s<>/!?]{1,200})(?:[\s/][^<>]*)?>|!--|!\[CDATA\[|\?)/g;
    let taken = 0;
    const takeUpTo = (end: number, xml?: string): void => {
      const written = text.slice(taken, end);
      this.written += written;
      this.xml += xml ?? written;
      taken = end;
    };
    let scanned = 0;
    let unfinished = text.lastIndexOf('<');
    for (let match; (match = markup.exec(text)); scanned = markup.lastIndex) {
      const { 0: whole, 1: slash, 2: tag, index: at } = match;
      if (tag === undefined) {
        const end = text.indexOf(SECTION_ENDS[whole], markup.lastIndex);
        if (end < 0) {
          unfinished = at;
          break;
        }
        markup.lastIndex = end;
      } else if (slash) {
        if (this.path.pop() !== tag) {
          takeUpTo(markup.lastIndex);
          throw this.damage('');
        }
        this.containerDepth = Math.min(this.containerDepth, this.path.length);
      } else {
        if (!this.hasRoot) this.checkRoot(tag);
        else if (this.isDue(at - taken)) {
          takeUpTo(at);
          yield this.cut();
        }
        const shortcut = this.layout.shortcut?.(tag, text, at);
        if (shortcut) {
          takeUpTo(at);
          takeUpTo(shortcut.end, shortcut.xml);
          markup.lastIndex = shortcut.end;
        } else if (!whole.endsWith('/>')) this.open(tag);
      }
    }
    takeUpTo(unfinished >= scanned ? unfinished : text.length);
    this.rest = text.slice(taken);
    checkGpxLimit('elementLength', this.xml.length + this.rest.length);
  }

  end(): XmlPiece {
    const { format } = this.layout;
    if (!this.hasRoot) throw notValid(format);
    if (this.path.length > 0) throw notValid(format, CUT_OFF);
    this.xml += this.rest;
    this.written += this.rest;
    return this.cut();
  }

  private checkRoot(tag: string): void {
    const { format, containers } = this.layout;
    if (localName(tag) !== containers[0])
      throw notValid(format, /^(html|head|meta)$/i.test(tag) ? WEB_PAGE : undefined);
    this.hasRoot = true;
  }

  private open(tag: string): void {
    const { format, containers } = this.layout;
    if (this.containerDepth === this.path.length && containers.includes(localName(tag)))
      this.containerDepth++;
    if (this.path.push(tag) > MAX_DEPTH) throw notValid(format, 'Its XML is nested too deeply.');
  }

  private isDue(untaken: number): boolean {
    return (
      this.containerDepth === this.path.length &&
      this.containerDepth > 0 &&
      (this.xml.length + untaken > PIECE_LENGTH.xml || this.written.length > PIECE_LENGTH.written)
    );
  }

  private wrapped(content: string, closing: string): string {
    return this.reopened.map((tag) => `<${tag}>`).join('') + content + closing;
  }

  private cut(): XmlPiece {
    const closing = this.path.reduce((tags, tag) => `</${tag}>${tags}`, '');
    const xml = this.wrapped(this.xml, closing);
    if (xml.includes('<!ENTITY')) throw notValid(this.layout.format);
    if (XMLValidator.validate(xml) !== true) throw this.damage(closing);
    const piece = { xml, openBefore: this.reopened.length, openAfter: this.path.length };
    this.linesBefore += this.written.split('\n').length - 1;
    this.reopened = [...this.path];
    this.xml = this.written = '';
    return piece;
  }

  private damage(closing: string): Error {
    const { err } = XMLValidator.validate(this.wrapped(this.written, closing)) as ValidationError;
    const line = this.linesBefore + (err?.line ?? 1);
    return notValid(
      this.layout.format,
      err?.msg.includes("'&'")
        ? `Line ${line} has an “&” that must be written “&amp;”.`
        : `Its XML is damaged at line ${line}.`,
    );
  }
}

/**
 * Cuts a file into a series of small documents as its text arrives, so that a phone never holds
 * the whole of a large one. After each text it gives nothing, as a chance to pause.
 */
export function* xmlPieces(
  texts: Iterable<string>,
  layout: XmlLayout,
): Generator<XmlPiece | undefined, void> {
  const cutter = new XmlCutter(layout);
  let isBlank = true;
  for (let text of texts) {
    if (isBlank) {
      text = text.trimStart();
      isBlank = text === '';
      if (text.startsWith('%PDF'))
        throw notValid(layout.format, 'This is a PDF. Look for a .gpx download.');
      if (!isBlank && !text.startsWith('<')) throw notValid(layout.format);
    }
    yield* cutter.add(text);
    yield;
  }
  if (isBlank) throw notValid(layout.format, 'The file is empty. Download it again.');
  yield cutter.end();
}
