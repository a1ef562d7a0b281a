import { buildCopyName, foldText, truncateText } from '@/lib/domain/text';

it.each([
  ['ÉMILE', 'emile'],
  ['Łódź', 'lodz'],
  ['Straße', 'strasse'],
  ['ПРОВЕРКА', 'проверка'],
  [' O’Brien \n Ltd', "o'brien ltd"],
])('folds %j to %j', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

it('does not split a surrogate pair when it truncates', () => {
  expect(truncateText('ab😀cd', 4)).toBe('ab…');
});

it('keeps the copy suffix within the length limit', () => {
  expect(buildCopyName('x'.repeat(80), 80)).toBe(`${'x'.repeat(72)}… (copy)`);
});
