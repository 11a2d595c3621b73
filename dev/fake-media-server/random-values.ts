export type Random = () => number;

export function pickElement<Element>(random: Random, elements: readonly Element[]): Element {
  return getCyclicElement(elements, Math.floor(random() * elements.length));
}

/** Picks early elements much more often than late ones. */
export function pickSkewedElement<Element>(random: Random, elements: readonly Element[]): Element {
  return pickElement(() => random() ** 2.5, elements);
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
export function pickInteger(random: Random, minimum: number, maximum: number): number {
  return minimum + Math.floor(random() * (maximum - minimum + 1));
}

/** Returns up to `count` distinct elements in random order. */
export function pickSample<Element>(random: Random, elements: readonly Element[], count: number): Element[] {
  const indexes = new Set<number>();
  while (indexes.size < Math.min(count, elements.length)) {
    indexes.add(Math.floor(random() * elements.length));
  }
  return [...indexes].map((index) => getCyclicElement(elements, index));
}
