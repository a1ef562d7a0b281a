import { z } from 'zod';

import { AppError } from '@/lib/domain/errors';

import { assertJsonSize, isBackupKind, SCHEMA_VERSION, type FileFormat } from './fileFormat';

const headerSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), kind: z.string() });

/** Encodes `body` with its `schemaVersion` and `kind` as UTF-8 JSON. */
export function encodeJsonDocument(body: object, kind: string, format: FileFormat): Uint8Array {
  const text = JSON.stringify({ schemaVersion: SCHEMA_VERSION, kind, ...body });
  const bytes = new TextEncoder().encode(text);
  assertJsonSize(bytes.length, format);
  return bytes;
}

/** Checks `schemaVersion` and `kind`, and returns the document without its null properties. */
export function decodeJsonDocument(
  bytes: Uint8Array,
  expectedKind: string,
  format: FileFormat
): unknown {
  assertJsonSize(bytes.length, format);
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  const document: unknown = JSON.parse(text, (_key, value: unknown) => value ?? undefined);
  const { kind } = headerSchema.parse(document);
  if (kind !== expectedKind) {
    const code = isBackupKind(kind) ? 'fileIsBackup' : 'fileUnsupported';
    throw new AppError(code, `kind is not ${expectedKind}`);
  }
  return document;
}
