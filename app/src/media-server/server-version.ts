/** Compares dotted versions by number. Missing parts count as 0, and a suffix such as `-rc1` is ignored. */
export function isVersionAtLeast(version: string, minimumVersion: string): boolean {
  const parts = parseVersion(version);
  for (const [index, minimumPart] of parseVersion(minimumVersion).entries()) {
    const part = parts[index] ?? 0;
    if (part !== minimumPart) {
      return part > minimumPart;
    }
  }
  return true;
}

function parseVersion(version: string): number[] {
  return version.split('.').map((part) => Number.parseInt(part, 10));
}
