export function TripsScreen(): null {
  return null; // SLOT
}
