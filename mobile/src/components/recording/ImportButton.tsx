export function ImportButton(_props: { wide?: boolean }): null {
  return null; // SLOT
}
