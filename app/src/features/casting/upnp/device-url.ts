/** Resolves `reference` against `baseUrl`. Returns `null` unless the result is an HTTP URL on `deviceAddress`. */
export function resolveDeviceUrl(reference: string, deviceAddress: string, baseUrl?: string): string | null {
  if (reference === '' || !URL.canParse(reference, baseUrl)) {
    return null;
  }
  const { protocol, hostname, host, pathname, search } = new URL(reference, baseUrl);
  return protocol === 'http:' && hostname === deviceAddress ? `http://${host}${pathname}${search}` : null;
}
