/** Limits `value` to the inclusive range. Returns `minimum` when it exceeds `maximum`. */
export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.max(Math.min(value, maximum), minimum);
}
