export const element = (id: string): HTMLElement => document.getElementById(id)!;

/** Sets an element's words, and hides it, or the row that it is in, when there are none. */
export function write(id: string, words: string | false | null | undefined): void {
  const target = element(id);
  // Writing the same again would undo a selection, and be read out anew.
  if (target.textContent !== (words || '')) target.textContent = words || '';
  (target.closest<HTMLElement>('dl > div, .banner') ?? target).hidden = !words;
}
