import { z } from 'zod';

import { isoDateSchema } from '../time/isoDate';
import { BackupError } from './BackupError';

export const BACKUP_FORMAT = 'bayn-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** What a UTF-8 decoder returns for the bytes of another encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';

// Each schema is checked on its own, because a newer version can have changed the other fields.
const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const versionSchema = z.object({ version: z.int().min(1) });
const contentSchema = z.object({
  exportDate: isoDateSchema,
  collections: z.record(z.string(), z.unknown()),
});

export type BackupContent = z.infer<typeof contentSchema>;

/** Escapes the replacement character, so that a literal one in a file means a wrong encoding. */
export function serializeBackupFile(content: BackupContent): string {
  const file = { format: BACKUP_FORMAT, version: BACKUP_VERSION, ...content };
  return JSON.stringify(file).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

function parseJsonText(text: string): unknown {
  // `trimStart` also removes a byte order mark.
  const jsonText = text.trimStart();
  try {
    return JSON.parse(jsonText);
  } catch {
    throw new BackupError(jsonText === '' || jsonText.startsWith('{') ? 'TRUNCATED' : 'NOT_JSON');
  }
}

function parseFields<Fields>(schema: z.ZodType<Fields>, json: unknown): Fields {
  const { data, error } = schema.safeParse(json);
  if (error) throw new BackupError('INVALID_FIELD', { field: error.issues[0]?.path.join('.') });
  return data;
}

/** Validates everything but the content of the collections. Throws a `BackupError`. */
export function parseBackupFile(text: string): BackupContent {
  const json = parseJsonText(text);
  if (!formatSchema.safeParse(json).success) throw new BackupError('OTHER_FORMAT');
  if (parseFields(versionSchema, json).version > BACKUP_VERSION) {
    throw new BackupError('NEWER_VERSION');
  }
  if (text.includes(REPLACEMENT_CHARACTER)) throw new BackupError('WRONG_ENCODING');
  return parseFields(contentSchema, json);
}
