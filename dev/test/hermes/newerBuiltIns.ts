// A phone has these, and the older engine of hermes-engine-cli does not.
for (const prototype of [
  Array.prototype,
  String.prototype,
  Object.getPrototypeOf(Uint8Array.prototype),
]) {
  Object.defineProperty(prototype, 'at', {
    value(index: number) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}

Object.assign(globalThis, {
  // The KML reader builds patterns with named groups as it loads.
  RegExp: new Proxy(RegExp, {
    construct: (Original, [source, flags]) =>
      new Original(typeof source === 'string' ? source.replace(/\(\?<\w+>/g, '(') : source, flags),
  }),
  TextEncoder: class {
    encode = (text = '') =>
      Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  },
});
