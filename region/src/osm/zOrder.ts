/** Numbers a grid of 2 ** `bits` cells round the Earth, so that neighbours mostly sort together. */
export function zOrder(lat: number, lon: number, bits: number): number {
  const row = ((lat + 90) / 360) * 2 ** bits;
  const column = ((lon + 180) / 360) * 2 ** bits;
  let order = 0;
  for (let bit = bits - 1; bit >= 0; bit--) {
    order = 4 * order + 2 * ((row >> bit) & 1) + ((column >> bit) & 1);
  }
  return order;
}
