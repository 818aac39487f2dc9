export function LiveOverlay(): null {
  return null; // SLOT
}
