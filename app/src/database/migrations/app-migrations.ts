import type { Migration } from '../run-migrations';
import { CREATE_PREFERENCE_TABLES } from './001-preferences';
import { CREATE_SERVER_TABLES } from './001-servers';

export const APP_MIGRATIONS: Migration[] = [[...CREATE_PREFERENCE_TABLES, ...CREATE_SERVER_TABLES]];
