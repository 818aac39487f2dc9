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
  private readonly firstChars = [0, 0];
  private readonly chars: number[] = [];

  idOf(text: string): number {
    const known = this.ids.get(text);
    if (known !== undefined) return known;
    for (let i = 0; i < text.length; i++) this.chars.push(text.charCodeAt(i));
    this.firstChars.push(this.chars.length);
    this.ids.set(text, this.ids.size);
    return this.ids.size - 1;
  }

  toColumns(): TextColumns {
    return { textFirstChar: new Uint32Array(this.firstChars), chars: new Uint16Array(this.chars) };
  }
}
