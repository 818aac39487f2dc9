import type { FileNames } from '@dustline/core/collection/edition';
import { formatCount } from '@dustline/core/text/count';
import type { Session } from '../../hooks/useSession';
import type { SavedImport } from '../../services/library/collectionImport.service';
import { ask } from '../kit/prompts';

/** Offers to update a collection that came from the same file. Gives nothing if the rider cancels. */
export async function askAboutEdition(
  session: Session,
  file: FileNames,
): Promise<{ earlierId?: string } | undefined> {
  const earlier = session.collections.findEarlierEdition(file);
  if (!earlier) return {};
  const { collection, dropped } = earlier;
  const removal =
    dropped.length > 0
      ? `, and removes ${formatCount(dropped.length, 'track')} that it no longer has`
      : '';
  let earlierId: string | undefined;
  const answered = await ask(session, {
    title: `Update “${collection.name}”?`,
    message: `You have imported this file before. Updating takes this edition’s tracks and places${removal}. Whatever you have changed is kept.`,
    confirmLabel: 'Update',
    onConfirm: () => (earlierId = collection.id),
    alternative: { label: 'Keep both', onConfirm: () => {} },
  });
  return answered ? { earlierId } : undefined;
}

export function describeUpdate({ routeIds, besideCount, removedCount }: SavedImport): string {
  const changes = [
    routeIds.length > 0 && `${formatCount(routeIds.length, 'route')} new or updated.`,
    removedCount > 0 && `${formatCount(removedCount, 'route')} removed.`,
    besideCount > 0 &&
      `Kept ${formatCount(besideCount, 'route')} that you had edited beside the new.`,
  ];
  return changes.filter(Boolean).join(' ') || 'Its routes were already up to date.';
}
