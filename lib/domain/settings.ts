import { z } from 'zod';

import { LIMITS } from './limits';

export const pageSizeSchema = z.enum(['A4', 'Letter']);
export type PageSize = z.infer<typeof pageSizeSchema>;

export const settingsSchema = z.object({
  pageSize: pageSizeSchema,
  authorName: z.string().max(LIMITS.authorNameLength),
  diagnosticsEnabled: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  pageSize: 'A4',
  authorName: '',
  diagnosticsEnabled: true,
};
