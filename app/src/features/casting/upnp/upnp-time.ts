/** Returns `H:MM:SS`, rounded down, because not every renderer accepts a fraction. */
export function formatUpnpTime(timeMs: number): string {
  const totalSeconds = Math.floor(timeMs / 1000);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 3600)}:${minutes}:${seconds}`;
}

/** Returns milliseconds, or `null` for a negative time and for text such as `NOT_IMPLEMENTED`. */
export function parseUpnpTime(text: string): number | null {
  const match = /^\+?(\d{1,4}):(\d{1,2}):(\d{1,2}(?:\.\d+)?)$/.exec(text);
  if (!match) {
    return null;
  }
  const [, hours, minutes, seconds] = match;
  return Math.round((Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds)) * 1000);
}
