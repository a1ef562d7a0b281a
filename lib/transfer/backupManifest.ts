import { z } from 'zod';

import { settingsSchema } from '@/lib/domain/settings';
import { instantSchema } from '@/lib/domain/template/template';

import { BACKUP_FORMAT, BACKUP_MANIFEST_KIND } from './fileFormat';
import { decodeJsonDocument, encodeJsonDocument } from './jsonDocument';

const manifestSchema = z.object({
  createdAt: instantSchema,
  fileNames: z.array(z.string()),
  // Partial, so that a manifest stays valid after a release adds a setting.
  settings: settingsSchema.partial(),
  formCounters: z.array(z.object({ prefix: z.string(), lastNumber: z.int().nonnegative() })),
});
export type BackupManifest = z.infer<typeof manifestSchema>;

export function encodeManifest(manifest: BackupManifest): Uint8Array {
  return encodeJsonDocument(manifest, BACKUP_MANIFEST_KIND, BACKUP_FORMAT);
}

export function decodeManifest(bytes: Uint8Array): BackupManifest {
  return manifestSchema.parse(decodeJsonDocument(bytes, BACKUP_MANIFEST_KIND, BACKUP_FORMAT));
}
