import { readFileSync } from 'node:fs';
import { disk } from '../fakes/sqlite';

export const readFixture = (name) => readFileSync(`tests/fixtures/${name}`, 'utf8');

/** Loads the dump of a version 1 database that has something in every table. */
export const loadVersion1 = () => disk.exec(readFixture('version-1.sql'));
