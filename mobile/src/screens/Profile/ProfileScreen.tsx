export function ProfileScreen(): null {
  return null; // SLOT
}
