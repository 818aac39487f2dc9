export function AlertBanner(): null {
  return null; // SLOT
}
