export function CoverageNotice(): null {
  return null; // SLOT
}
