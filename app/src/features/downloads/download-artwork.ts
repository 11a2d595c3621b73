import { sql } from 'kysely';
import type { ServerConnection } from '../../database/server-database';
import { getImageResource } from '../../media-server/image-resource';
import type { ItemImage } from '../../media-server/server-item';
import type { DownloadContext } from './download-context';
import { deleteFile, fetchMediaFile, generateFilePath } from './download-files';
import { runWithRetries, type TransferOutcome } from './run-with-retries';

/** One file serves every size, up to that of Now Playing. */
const ARTWORK_SIZE_PX = 900;

export interface PendingImage extends ItemImage {
  rowId: number;
}

/** Returns the first image after `afterRowId` that has no file, or that the server has replaced. */
export async function queryNextImage(connection: ServerConnection, afterRowId: number): Promise<PendingImage | null> {
  const { rows } = await sql<PendingImage>`
    select image.rowId, image.imageItemId as itemId, coalesce(items.imageTag, image.imageTag) as tag, null as blurhash
    from downloadImages as image
      left join items on items.id = image.imageItemId
      left join artworkFiles on artworkFiles.imageItemId = image.imageItemId
    where image.rowId > ${afterRowId} and (artworkFiles.path is null or artworkFiles.imageTag != items.imageTag)
    order by image.rowId limit 1`.execute(connection);
  return rows[0] ?? null;
}

/** Downloads one image. A failure does not fail its download. */
export async function downloadArtwork(context: DownloadContext, image: PendingImage): Promise<TransferOutcome> {
  const outcome = await runWithRetries(context, () => fetchArtwork(context, image));
  if (outcome === 'removedFromServer') {
    await context.session.database.runTransaction([], (transaction) =>
      transaction
        .deleteFrom('downloadImages')
        .where('imageItemId', '=', image.itemId)
        .where('imageItemId', 'not in', transaction.selectFrom('artworkFiles').select('imageItemId'))
        .execute(),
    );
  }
  return outcome;
}

async function fetchArtwork(context: DownloadContext, image: ItemImage): Promise<void> {
  const { adapters, session } = context;
  const resource = getImageResource(await session.connection.getEndpoint(), image, ARTWORK_SIZE_PX);
  // Image decoders detect the format from the content, so a PNG also loads under this extension.
  const path = generateFilePath(context, 'jpg');
  let unreferencedPath = path;
  try {
    const request = { ...resource, path, shouldAppend: false, onProgress: () => undefined };
    const { sizeBytes } = await fetchMediaFile(context, request);
    const file = { imageItemId: image.itemId, imageTag: image.tag, path, sizeBytes };
    unreferencedPath = await session.database.runTransaction(['downloads'], (transaction) =>
      saveArtworkFile(transaction, file),
    );
  } finally {
    await deleteFile(adapters.fileStore, unreferencedPath);
  }
}

/** Returns the path to delete, if any: the replaced file's, or that of `file` when no download needs it any more. */
async function saveArtworkFile(
  transaction: ServerConnection,
  file: { imageItemId: string; imageTag: string; path: string; sizeBytes: number },
): Promise<string> {
  const reference = await transaction
    .selectFrom('downloadImages')
    .select('rowId')
    .where('imageItemId', '=', file.imageItemId)
    .executeTakeFirst();
  if (!reference) {
    return file.path;
  }
  const replacedFile = await transaction
    .deleteFrom('artworkFiles')
    .where('imageItemId', '=', file.imageItemId)
    .returning('path')
    .executeTakeFirst();
  await transaction.insertInto('artworkFiles').values(file).execute();
  return replacedFile?.path ?? '';
}
