export function RidersOverlay(): null {
  return null; // SLOT
}
