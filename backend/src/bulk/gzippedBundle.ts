/** A bundle that was compressed once, for all who ask for it. */
export class GzippedBundle {
  constructor(readonly bytes: Uint8Array) {}
}
