export function LayerButton(): null {
  return null; // SLOT
}
