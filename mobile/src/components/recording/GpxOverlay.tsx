export function GpxOverlay(): null {
  return null; // SLOT
}
