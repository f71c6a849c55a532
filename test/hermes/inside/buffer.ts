import { Buffer } from 'buffer/';

// Hermes ignores Symbol.species, so a part of a Buffer would be a plain Uint8Array.
Buffer.prototype.subarray = function (...range) {
  return Object.setPrototypeOf(Uint8Array.prototype.subarray.apply(this, range), Buffer.prototype);
};

export { Buffer };
