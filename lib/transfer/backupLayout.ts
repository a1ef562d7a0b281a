import { format, isValid, parse } from 'date-fns';

import { buildFileName } from '@/lib/domain/fileName';

import type { Bundle } from './bundle';

export const MANIFEST_FILE_NAME = 'fieldquill-backup.json';

const DIRECTORY_PREFIX = 'Fieldquill backup ';
// Colons are not allowed on FAT, and this order sorts by time.
const TIME_PATTERN = 'yyyy-MM-dd HH.mm.ss';

const FILE_NUMBER_DIGIT_COUNT = 5;
const FILE_NAME_PATTERN = /^(\d+) (template|form).*\.fqbackup/;

export function buildBackupDirectoryName(time: Date): string {
  return DIRECTORY_PREFIX + format(time, TIME_PATTERN);
}

export function isBackupDirectoryName(name: string): boolean {
  return name.startsWith(DIRECTORY_PREFIX.trim());
}

/** Returns the ISO instant in a backup directory's name, or null if the user renamed it. */
export function parseBackupTime(directoryName: string): string | null {
  const timeText = directoryName.slice(DIRECTORY_PREFIX.length).slice(0, TIME_PATTERN.length);
  const time = parse(timeText, TIME_PATTERN, 0);
  return isValid(time) ? time.toISOString() : null;
}

/** Returns a name such as "00012 form Van 12.fqbackup". */
export function buildBackupFileName(fileNumber: number, bundle: Bundle): string {
  const title = bundle.kind === 'template' ? bundle.template.name : bundle.form.title;
  const numberText = String(fileNumber).padStart(FILE_NUMBER_DIGIT_COUNT, '0');
  return buildFileName(`${numberText} ${bundle.kind} ${title}`, 'fqbackup');
}

/**
 * Returns null for a file that is not part of a backup. The number identifies a file, because
 * storage providers normalize or replace characters in the rest of its name.
 */
export function parseBackupFileName(
  name: string
): { fileNumber: number; kind: Bundle['kind'] } | null {
  const match = FILE_NAME_PATTERN.exec(name);
  return match && { fileNumber: Number(match[1]), kind: match[2] === 'form' ? 'form' : 'template' };
}
