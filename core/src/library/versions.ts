import { MAX_EDIT_MARKS, type LibraryItem, type Version } from '../schemas/library';
import { shorten } from '../text/shorten';

const MAX_NAME_LENGTH = 60;

type Lineage = Pick<Version, 'edits' | 'enrichments'>;

const descendsFrom = (a: Lineage, b: Lineage): boolean =>
  a.edits.includes(b.edits[b.edits.length - 1]);

/** How `a` stands to `b`. No clock is asked, since a phone's may be wrong. */
export function compareVersions(a: Lineage, b: Lineage): 'newer' | 'older' | 'same' | 'rival' {
  const ahead = descendsFrom(a, b);
  const behind = descendsFrom(b, a);
  if (ahead !== behind) return ahead ? 'newer' : 'older';
  if (!ahead) return 'rival';
  if (a.enrichments === b.enrichments) return 'same';
  return a.enrichments > b.enrichments ? 'newer' : 'older';
}

/** Equal for two libraries that hold the same versions. The server works it out in SQL. */
export const checksumOf = (versions: readonly Lineage[]): number =>
  versions.reduce(
    (sum, { edits, enrichments }) => sum + parseInt(edits[edits.length - 1], 16) + enrichments,
    0,
  );

export const afterEdit = (earlier: Lineage | undefined, randomId: string): Lineage => ({
  edits: [...(earlier?.edits ?? []), randomId.slice(0, 8)].slice(-MAX_EDIT_MARKS),
  enrichments: 0,
});

/** Follows both of two rival versions. */
export const afterMerge = (mine: Lineage, theirs: Lineage, randomId: string): Lineage =>
  afterEdit(
    {
      ...theirs,
      edits: [...mine.edits.filter((edit) => !theirs.edits.includes(edit)), ...theirs.edits],
    },
    randomId,
  );

/** The last edit that two versions share. */
export const forkOf = (mine: Lineage, theirs: Lineage): string | undefined =>
  theirs.edits.findLast((edit) => mine.edits.includes(edit));

export const afterMatching = ({ edits, enrichments }: Lineage): Lineage => ({
  edits,
  enrichments: enrichments + 1,
});

export const withSuffix = (name: string, suffix: string): string =>
  shorten(name, MAX_NAME_LENGTH - suffix.length) + suffix;

/** An edit that met another edit, or a deletion, as an item of its own. */
export function keptCopy(item: LibraryItem, id: string, met: 'edit' | 'deletion'): LibraryItem {
  const suffix = met === 'edit' ? ' (other version)' : ' (recovered)';
  return { ...item, id, name: withSuffix(item.name, suffix) };
}
