import type { IconName } from '@/components/ui/Icon';
import type { FieldType } from '@/lib/domain/template/field';

/** The name and icon of each field type, in the order of the Add field sheet. */
export const FIELD_TYPES: Record<FieldType, { label: string; icon: IconName }> = {
  text: { label: 'Text', icon: 'text-outline' },
  multiline: { label: 'Long text', icon: 'reader-outline' },
  number: { label: 'Number', icon: 'calculator-outline' },
  date: { label: 'Date', icon: 'calendar-outline' },
  time: { label: 'Time', icon: 'time-outline' },
  datetime: { label: 'Date and time', icon: 'today-outline' },
  checkbox: { label: 'Checkbox', icon: 'checkbox-outline' },
  singleChoice: { label: 'Single choice', icon: 'radio-button-on' },
  multiChoice: { label: 'Multiple choice', icon: 'list-outline' },
  passFail: { label: 'Pass / Fail', icon: 'checkmark-done-outline' },
  photo: { label: 'Photo or scan', icon: 'camera-outline' },
  signature: { label: 'Signature', icon: 'pencil' },
  calculation: { label: 'Calculation', icon: 'stats-chart-outline' },
  heading: { label: 'Heading', icon: 'bookmark-outline' },
};
