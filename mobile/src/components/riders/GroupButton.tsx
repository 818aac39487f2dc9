export function GroupButton(): null {
  return null; // SLOT
}
