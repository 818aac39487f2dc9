import { resolve } from 'node:path';

export const PROJECT_DIR = resolve(__dirname, '..');
export const CACHE_DIR = resolve(PROJECT_DIR, '.cache');
/** Real map data and GPX files, which are not in git. */
export const SHARED_DIR = resolve(PROJECT_DIR, '../shared');
