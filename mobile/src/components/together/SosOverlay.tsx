export function SosOverlay(): null {
  return null; // SLOT
}
