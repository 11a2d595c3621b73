export type IndexRange = [startIndex: number, endIndex: number];

/**
 * Splits `range` into at most `maxGroupCount` groups of equal size. Splitting each group again reaches every index
 * in the fewest levels, with about as many rows on each level.
 */
export function splitRange([startIndex, endIndex]: IndexRange, maxGroupCount: number): IndexRange[] {
  const itemCount = endIndex - startIndex;
  const levelCount = Math.ceil(Math.log(itemCount) / Math.log(maxGroupCount));
  const groupCount = Math.min(Math.ceil(itemCount ** (1 / levelCount)), maxGroupCount);
  const groupSize = Math.ceil(itemCount / groupCount);
  const groups: IndexRange[] = [];
  for (let groupStart = startIndex; groupStart < endIndex; groupStart += groupSize) {
    groups.push([groupStart, Math.min(groupStart + groupSize, endIndex)]);
  }
  return groups;
}
