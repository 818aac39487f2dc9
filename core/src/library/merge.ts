import hash from '@emotion/hash';
import type { LibraryItem } from '../schemas/library';
import { finish, type Steps } from '../steps';
import { rulesOf } from './kinds';

/** Enough of an item to tell later which of its fields have changed. */
export type FieldDigests = Record<string, string>;

const HASHED_AT_ONCE = 50_000;

const fieldOf = (item: LibraryItem, field: string): unknown => item[field as keyof LibraryItem];

export function* digestFieldsInSteps(item: LibraryItem): Steps<FieldDigests> {
  const { looseFields, lineOf } = rulesOf(item.kind);
  const digests: FieldDigests = {};
  for (const field of ['line', ...Object.keys(looseFields)]) {
    const value = field === 'line' ? lineOf(item) : fieldOf(item, field);
    yield;
    const text = JSON.stringify([value]);
    digests[field] = '';
    for (let at = 0; at < text.length; at += HASHED_AT_ONCE) {
      yield;
      digests[field] = hash(digests[field] + text.slice(at, at + HASHED_AT_ONCE));
    }
  }
  return digests;
}

export const digestFields = (item: LibraryItem): FieldDigests => finish(digestFieldsInSteps(item));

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
