import hash from '@emotion/hash';
import type { LibraryItem } from '../schemas/library';
import { rulesOf } from './kinds';

/** Enough of an item to tell later which of its fields have changed. */
export type FieldDigests = Record<string, string>;

const fieldOf = (item: LibraryItem, field: string): unknown => item[field as keyof LibraryItem];

export function digestFields(item: LibraryItem): FieldDigests {
  const { looseFields, lineOf } = rulesOf(item.kind);
  const loose = Object.keys(looseFields).map((field) => [field, fieldOf(item, field)]);
  const fields = [['line', lineOf(item)], ...loose];
  return Object.fromEntries(fields.map(([field, value]) => [field, hash(JSON.stringify([value]))]));
}

/**
 * One item from two edits of it, or nothing if both changed its line. A name or colour that both
 * changed is the later edit's. With no `base`, each field that differs counts as changed by both.
 */
export function mergeEdits<Item extends LibraryItem>(
  one: Item,
  other: Item,
  base: FieldDigests | undefined,
): Item | undefined {
  const [earlier, later]: Item[] = one.updatedAt > other.updatedAt ? [other, one] : [one, other];
  const [ofEarlier, ofLater] = [earlier, later].map(digestFields);
  const changedByBoth = (field: string): boolean =>
    new Set([base?.[field], ofEarlier[field], ofLater[field]]).size === 3;
  const { looseFields, mergeLines } = rulesOf(later.kind);
  const fields = Object.keys(looseFields);
  const sourceOf = (field: string): Item => (ofLater[field] === base?.[field] ? earlier : later);
  const line = changedByBoth('line') ? mergeLines?.(earlier, later) : sourceOf('line');
  if (!line || fields.some((field) => looseFields[field] === 'both' && changedByBoth(field)))
    return undefined;

  const loose = fields.map((field) => [field, fieldOf(sourceOf(field), field)]);
  // A time of its own, so that work begun on either edit sees that it was overtaken.
  const updatedAt = new Date(Date.parse(later.updatedAt) + 1).toISOString();
  return { ...line, ...Object.fromEntries(loose), updatedAt };
}
