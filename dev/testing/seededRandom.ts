import { createHash } from 'node:crypto';

/** Returns a function that picks elements in a sequence that depends only on `seed`. */
export function createSeededPicker(seed: number) {
  let pickCount = 0;

  /** Returns undefined if `elements` is empty. */
  return function pickElement<Element>(elements: readonly Element[]): Element | undefined {
    pickCount += 1;
    const hash = createHash('sha256').update(`${seed}:${pickCount}`).digest();
    return elements[hash.readUInt32BE() % elements.length];
  };
}
