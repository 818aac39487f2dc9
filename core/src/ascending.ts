/** Whole numbers in order. They are spread first, since Hermes makes an empty typed array of a set. */
export const ascending = (numbers: Iterable<number>): Uint32Array =>
  new Uint32Array([...numbers]).sort();
