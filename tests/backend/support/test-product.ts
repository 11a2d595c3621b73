import { DAY_MS } from '../../support/durations';

export const APPLICATION_ID = 'org.example.music';
export const PRODUCT_ID = 'yearly';

export const YESTERDAY_MS = Date.now() - DAY_MS;
export const NEXT_WEEK_MS = Date.now() + 7 * DAY_MS;
export const NEXT_YEAR_MS = Date.now() + 365 * DAY_MS;
