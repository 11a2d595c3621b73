import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { queryDownloadSummary } from '../../app/src/features/downloads/download-queries';
import { AUDIO_FILES } from '../../dev/fake-media-server/audio/audio-files';
import { resizeAdts } from '../../dev/fake-media-server/audio/resize-adts';
import { getServerSnapshot, queryDatabaseSnapshot } from '../support/library-snapshot';
import { getActiveFakeServer, type SoakContext } from './soak-context';
import { TRACK_DURATION_MS } from './soak-network';
import type { ViolationType } from './violations';

const CONTENTS_BY_EXTENSION = new Map([
  ['.flac', readFileSync(AUDIO_FILES.flac.path)],
  ['.m4a', readFileSync(AUDIO_FILES.alac.path)],
  ['.mp3', readFileSync(AUDIO_FILES.mp3.path)],
  ['.aac', resizeAdts(readFileSync(AUDIO_FILES.adts.path), TRACK_DURATION_MS)],
]);

export function checkAudioFile({ reportViolation }: SoakContext, filePath: string): void {
  if (!CONTENTS_BY_EXTENSION.get(path.extname(filePath))?.equals(readFileSync(filePath))) {
    reportViolation('corruptFile', `${filePath} differs from the server's audio`);
  }
}

function checkEquality(
  { reportViolation }: SoakContext,
  type: ViolationType,
  actual: unknown,
  expected: unknown,
): void {
  try {
    expect(actual).toEqual(expected);
  } catch (error) {
    reportViolation(type, String(error));
  }
}

function checkReports(context: SoakContext): void {
  const { state } = getActiveFakeServer(context);
  for (const { id, name } of state.getItems('track')) {
    const { isFavorite, playCount } = state.getUserData(id);
    const expectedFavorite = context.expectedFavorites.get(name);
    context.listens.checkPlayCount(name, playCount);
    if (expectedFavorite !== null && isFavorite !== (expectedFavorite ?? false)) {
      context.reportViolation('wrongReport', `${name} has isFavorite ${isFavorite}`);
    }
  }
}

/** Compares the active server's files with its database. No download may be pending or failed. */
export async function auditDownloads(context: SoakContext): Promise<void> {
  const { adapters, getActiveServer } = context.phone.getApp();
  const { database, serverId } = getActiveServer().session;
  const trackFiles = await database.reader
    .selectFrom('trackFiles')
    .select('path')
    .where('state', '=', 'done')
    .execute();
  const artworkFiles = await database.reader.selectFrom('artworkFiles').select('path').execute();
  const { trackCount, sizeBytes } = await queryDownloadSummary(database.reader);
  const files = await adapters.fileStore.listFiles(serverId);
  const onDisk = {
    paths: files.map(({ name }) => `${serverId}/${name}`).sort(),
    trackCount: trackFiles.length,
    sizeBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0),
  };
  const paths = [...trackFiles, ...artworkFiles].map((file) => file.path).sort();
  checkEquality(context, 'corruptFile', onDisk, { paths, trackCount, sizeBytes });
  trackFiles.forEach((file) => checkAudioFile(context, fileURLToPath(adapters.fileStore.getFileUrl(file.path))));
}

/** Compares the active server, its database and its files with the model. No work may be pending. */
export async function auditActiveServer(context: SoakContext): Promise<void> {
  const { database } = context.phone.getApp().getActiveServer().session;
  const serverSnapshot = getServerSnapshot(getActiveFakeServer(context).state);
  const { rows } = await sql`pragma integrity_check`.execute(database.reader);
  checkEquality(context, 'corruptFile', rows, [{ integrity_check: 'ok' }]);
  checkEquality(context, 'staleLibrary', await queryDatabaseSnapshot(database), serverSnapshot);
  checkReports(context);
  await auditDownloads(context);
}
