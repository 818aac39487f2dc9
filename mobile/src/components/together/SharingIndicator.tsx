export function SharingIndicator(): null {
  return null; // SLOT
}
