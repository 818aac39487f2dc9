export function RoutesScreen(): null {
  return null; // SLOT
}
