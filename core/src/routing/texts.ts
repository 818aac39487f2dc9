import type { Columns } from './graph';

type TextColumns = Pick<Columns, 'textFirstChar' | 'chars'>;

export function readText({ textFirstChar, chars }: TextColumns, id: number): string {
  let text = '';
  for (let i = textFirstChar[id]; i < textFirstChar[id + 1]; i++) {
    text += String.fromCharCode(chars[i]);
  }
  return text;
}

/** Numbers the texts of a graph, so that equal texts have equal ids. */
export class TextTable {
  private readonly ids = new Map([['', 0]]);

  idOf(text: string): number {
    return this.ids.get(text) ?? this.ids.set(text, this.ids.size).size - 1;
  }

  toColumns(): TextColumns {
    const textFirstChar = new Uint32Array(this.ids.size + 1);
    for (const [text, id] of this.ids) textFirstChar[id + 1] = textFirstChar[id] + text.length;
    const chars = new Uint16Array(textFirstChar[this.ids.size]);
    for (const [text, id] of this.ids)
      for (let i = 0; i < text.length; i++) chars[textFirstChar[id] + i] = text.charCodeAt(i);
    return { textFirstChar, chars };
  }
}
