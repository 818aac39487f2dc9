export function RidersScreen(): null {
  return null; // SLOT
}
