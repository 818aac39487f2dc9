export function RidersCard(): null {
  return null; // SLOT
}
