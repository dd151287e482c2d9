import { readFileSync } from 'node:fs';
import { disk } from '../fakes/sqlite';

/** Loads the dump of a version 1 database that has something in every table. */
export const loadVersion1 = () =>
  disk.exec(readFileSync(require.resolve('../fixtures/version-1.sql'), 'utf8'));
