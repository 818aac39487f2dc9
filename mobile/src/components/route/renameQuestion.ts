import { routeNameSchema } from '@dustline/core/schemas/route';
import type { Session } from '../../hooks/useSession';
import { ask } from '../kit/prompts';

const LABELS = { route: 'Route name', trip: 'Trip name', collection: 'Collection name' };

export const askToRename = (
  session: Session,
  item: { kind: keyof typeof LABELS; id: string; name: string },
): Promise<boolean> =>
  ask(session, {
    title: `Rename ${item.kind}`,
    confirmLabel: 'Save',
    field: { label: LABELS[item.kind], schema: routeNameSchema, initial: item.name },
    onConfirm: (name) => session.library.editItem(item.kind, item.id, () => ({ name })),
  });
