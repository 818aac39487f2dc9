import type { ServerContext } from '../config/context';
import type { Queryable } from '../config/database';

/** Hands a rider's groups on and ends their events, then runs `erase` in the same transaction. */
export async function withdrawRider(
  context: ServerContext,
  _userId: string,
  erase: (tx: Queryable) => Promise<void>,
): Promise<void> {
  await context.db.transaction(erase); // SLOT
}

/** What the server holds about a rider's riding with others, for their data export. */
export async function togetherDataOf(
  _context: ServerContext,
  _userId: string,
): Promise<Record<string, unknown>> {
  return {}; // SLOT
}
