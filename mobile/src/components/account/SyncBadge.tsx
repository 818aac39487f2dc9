export function SyncBadge(_props: { id: string }): null {
  return null; // SLOT
}
