import type { Migration } from '../run-migrations';
import { CREATE_DOWNLOAD_TABLES } from './001-downloads';
import { CREATE_LIBRARY_TABLES } from './001-library';
import { CREATE_PREFERENCE_TABLES } from './001-preferences';
import { CREATE_QUEUE_TABLES } from './001-queue';
import { CREATE_REPORT_TABLES } from './001-reports';
import { CREATE_SYNC_TABLES } from './001-sync';

export const SERVER_MIGRATIONS: Migration[] = [
  [
    ...CREATE_PREFERENCE_TABLES,
    ...CREATE_LIBRARY_TABLES,
    ...CREATE_SYNC_TABLES,
    ...CREATE_QUEUE_TABLES,
    ...CREATE_DOWNLOAD_TABLES,
    ...CREATE_REPORT_TABLES,
  ],
];
