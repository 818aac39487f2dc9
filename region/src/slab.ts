const SLAB_LENGTH = 2 ** 14;

/** Cuts short arrays from long ones. Memory of their own would cost more than all the work on them. */
export function slabsOf<List extends Int32Array | Float64Array>(
  Type: new (length: number) => List,
): (length: number) => List {
  let slab = new Type(0);
  let used = 0;
  return (length) => {
    if (length > SLAB_LENGTH / 8) return new Type(length);
    if (used + length > slab.length) [slab, used] = [new Type(SLAB_LENGTH), 0];
    return slab.subarray(used, (used += length)) as List;
  };
}
