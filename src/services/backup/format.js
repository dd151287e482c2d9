// Between a backup and the text of its file. docs/backup.md describes the format.
import * as z from 'zod';
import { isLanguage } from '../../i18n';
import { MIGRATIONS } from '../../store/migrations';

const APP = 'personal-goals-planner';

export const MAX_MEGABYTES = 200;

/** A file that cannot be restored. `reason` is a key under `backup.refused`, and `part` one under `backup.parts`. */
export class RefusedFileError extends Error {
  constructor(reason, part, cause) {
    super(reason, { cause });
    this.reason = reason;
    this.part = part;
  }
}

// Decoding puts this character for bytes that are not UTF-8, so the file itself holds it only escaped.
const UNDECODED = '\ufffd';

const backupSchema = z.object({
  schemaVersion: z.int().min(1),
  savedAt: z.iso.datetime({ offset: true }).transform(Date.parse),
  language: z.string().refine(isLanguage),
  tables: z.record(z.string(), z.custom(Array.isArray)),
});

export const rowsAsText = (rows) =>
  rows
    .map((row) => `\n      ${JSON.stringify(row)}`)
    .join(',')
    .replaceAll(UNDECODED, '\\ufffd');

const withCommas = (lists) => lists.flatMap((pieces, index) => (index === 0 ? pieces : [','].concat(pieces)));

/** The file's text, in pieces. `pagesByTable` holds, for each table, any number of `rowsAsText`. */
export function backupAsText({ savedAt, language, pagesByTable }) {
  const head = {
    app: APP,
    schemaVersion: MIGRATIONS.length,
    savedAt: new Date(savedAt).toISOString(),
    language,
  };
  const tables = Object.entries(pagesByTable).map(([table, pages]) => [
    `\n    "${table}": [`,
    ...withCommas(pages),
    '\n    ]',
  ]);
  return [
    JSON.stringify(head, null, 2).replace(/\n}$/, ',\n  "tables": {'),
    ...withCommas(tables),
    '\n  }\n}\n',
  ];
}

function parseJson(text) {
  if (text === '') throw new RefusedFileError('empty');
  if (/^\ufffd*\0?\{\0/.test(text)) throw new RefusedFileError('encoding');
  if (!/^\{\s*("|\/|$)/.test(text)) throw new RefusedFileError('foreign');
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new RefusedFileError('cut', null, error);
  }
}

/** Gives { schemaVersion, savedAt, language, tables }. The rows are still to be checked. */
export function parseBackup(text) {
  // Trimming also takes off a byte-order mark.
  const file = parseJson(text.trim());
  if (file.app !== APP) throw new RefusedFileError('foreign');
  if (text.includes(UNDECODED)) throw new RefusedFileError('encoding');
  if (file.schemaVersion > MIGRATIONS.length) throw new RefusedFileError('newer');
  const { data, error } = backupSchema.safeParse(file);
  if (error) throw new RefusedFileError('broken', 'outline', error);
  return data;
}
