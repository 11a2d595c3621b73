/** Returns a version of `compute` that reuses its result while consecutive calls pass the same `text`. */
export function memoizeLast(compute: (text: string) => string): (text: string) => string {
  let lastCall: { text: string; result: string } | undefined;
  return (text) => {
    if (lastCall?.text !== text) {
      lastCall = { text, result: compute(text) };
    }
    return lastCall.result;
  };
}
