import type { HttpResource } from '../adapters/fetch';
import { buildUrl, encodePath } from './api-request';
import type { ServerAddress } from './server-endpoint';
import type { ItemImage } from './server-item';

const IMAGE_QUALITY = 90;

/** Returns `image` scaled to fit a square of `sizePx`. Both servers serve images without a token. */
export function getImageResource(address: ServerAddress, image: ItemImage, sizePx: number): HttpResource {
  // A fractional pixel ratio gives a fractional size, to which Jellyfin answers 400.
  const maxSizePx = Math.ceil(sizePx);
  return {
    url: buildUrl(address.baseUrl, {
      path: encodePath`/Items/${image.itemId}/Images/Primary`,
      query: { maxWidth: maxSizePx, maxHeight: maxSizePx, quality: IMAGE_QUALITY, tag: image.tag },
    }),
    headers: address.customHeaders,
  };
}
