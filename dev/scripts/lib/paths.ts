import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
/** Uploaded files, received mail and logs. Git ignores it. */
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data');

export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
export const CREWDAY_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/crewday');
