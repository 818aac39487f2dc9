export function SosButton(): null {
  return null; // SLOT
}
