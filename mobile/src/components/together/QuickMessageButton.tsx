export function QuickMessageButton(): null {
  return null; // SLOT
}
