export function SessionBanner(): null {
  return null; // SLOT
}
