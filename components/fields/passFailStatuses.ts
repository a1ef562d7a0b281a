import type { StatusChipProps } from '@/components/ui/StatusChip';
import type { PassFailValue } from '@/lib/domain/template/fieldValue';
import { PASS_FAIL_LABELS } from '@/lib/domain/template/formatValue';

export const PASS_FAIL_STATUSES: Record<PassFailValue, StatusChipProps> = {
  pass: { label: PASS_FAIL_LABELS.pass, icon: 'checkmark', tone: 'success' },
  fail: { label: PASS_FAIL_LABELS.fail, icon: 'flag', tone: 'error' },
  notApplicable: { label: PASS_FAIL_LABELS.notApplicable, icon: 'remove', tone: 'accent' },
};
