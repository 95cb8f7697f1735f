import path from 'node:path';

// This module runs from server/src or, bundled, from server/dist: both are one level down.
const SERVER_DIRECTORY = path.resolve(__dirname, '..');

export const MIGRATIONS_DIRECTORY = path.join(SERVER_DIRECTORY, 'migrations');
export const DEFAULT_PWA_DIRECTORY = path.resolve(SERVER_DIRECTORY, '../dist');
