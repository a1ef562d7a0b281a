export type Locale = { tag: string; decimalSeparator: '.' | ','; is24Hour: boolean };

/** Reads number and time conventions from Intl. Without `tag`, they are the device's. */
export function createLocale(tag?: string): Locale {
  const numberFormat = new Intl.NumberFormat(tag);
  const hourFormat = new Intl.DateTimeFormat(tag, { hour: 'numeric' });
  return {
    tag: numberFormat.resolvedOptions().locale,
    decimalSeparator: numberFormat.format(0.5).includes(',') ? ',' : '.',
    is24Hour: hourFormat.format(new Date(2000, 0, 1, 13)).includes(numberFormat.format(13)),
  };
}
