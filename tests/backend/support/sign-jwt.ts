import { type KeyObject, sign } from 'node:crypto';

export function encodeJwtSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Signs with ES256 or RS256, according to the type of `key`. */
export function signJwt(header: object, payload: object, key: KeyObject): string {
  const alg = key.asymmetricKeyType === 'ec' ? 'ES256' : 'RS256';
  const content = `${encodeJwtSegment({ alg, ...header })}.${encodeJwtSegment(payload)}`;
  const signature = sign('sha256', Buffer.from(content), { key, dsaEncoding: 'ieee-p1363' });
  return `${content}.${signature.toString('base64url')}`;
}
