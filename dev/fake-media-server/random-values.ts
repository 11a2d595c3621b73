export type Random = () => number;

export function pickElement<Element>(getRandom: Random, elements: readonly Element[]): Element {
  return getCyclicElement(elements, Math.floor(getRandom() * elements.length));
}

/** Picks early elements much more often than late ones. */
export function pickSkewedElement<Element>(getRandom: Random, elements: readonly Element[]): Element {
  return pickElement(() => getRandom() ** 2.5, elements);
}

/** Returns the element at `index`, wrapping around at the end. */
export function getCyclicElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index % elements.length];
  if (element === undefined) {
    throw new RangeError(`index ${index} selects nothing from ${elements.length} elements`);
  }
  return element;
}

/** Both bounds are inclusive. */
export function pickInteger(getRandom: Random, minimum: number, maximum: number): number {
  return minimum + Math.floor(getRandom() * (maximum - minimum + 1));
}

/** Returns up to `count` distinct elements in random order. */
export function pickSample<Element>(getRandom: Random, elements: readonly Element[], count: number): Element[] {
  const indexes = new Set<number>();
  while (indexes.size < Math.min(count, elements.length)) {
    indexes.add(Math.floor(getRandom() * elements.length));
  }
  return [...indexes].map((index) => getCyclicElement(elements, index));
}
