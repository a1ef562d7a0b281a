import { LIMITS } from '@/lib/domain/limits';
import { formatCount } from '@/lib/domain/text';

/** Tells the user that a copy is incomplete, or returns undefined if everything fitted. */
export function describeSkippedItems(skippedCount: number): string | undefined {
  if (skippedCount === 0) return undefined;
  return `${formatCount(skippedCount, 'item')} didn't fit: a form holds up to ${LIMITS.attachmentCount} photos and signatures.`;
}
