import escapeHtml from 'escape-html';

/** Markup. Anything else that goes into a page is escaped. */
export class Html {
  constructor(readonly text: string) {}
}

type Part = Html | string | false | null | undefined;

const markupOf = (part: Part): string =>
  part instanceof Html ? part.text : escapeHtml(part || '');

export const html = (markup: TemplateStringsArray, ...parts: Part[]): Html =>
  new Html(String.raw({ raw: markup }, ...parts.map(markupOf)));
