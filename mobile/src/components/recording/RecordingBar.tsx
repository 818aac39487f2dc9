export function RecordingBar(_props: { compact?: boolean }): null {
  return null; // SLOT
}
