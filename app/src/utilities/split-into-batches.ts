export function splitIntoBatches<Value>(values: readonly Value[], batchSize: number): Value[][] {
  const batches: Value[][] = [];
  for (let startIndex = 0; startIndex < values.length; startIndex += batchSize) {
    batches.push(values.slice(startIndex, startIndex + batchSize));
  }
  return batches;
}
