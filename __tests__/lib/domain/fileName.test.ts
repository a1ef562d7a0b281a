import { assert, property, string } from 'fast-check';

import { buildFileName } from '@/lib/domain/fileName';

it.each([
  ['Van 12 · 8 Jan 2027', 'Van 12 · 8 Jan 2027.pdf'],
  ['Unit 4/B: 1/8/2027.', 'Unit 4-B 1-8-2027.pdf'],
  ['Visit at 09:41', 'Visit at 09-41.pdf'],
  ['Łódź Проверка 检查 שלום 🚚', 'Łódź Проверка 检查 שלום 🚚.pdf'],
  ['../../secret', '-..-secret.pdf'],
  ['Job #4 [100%]\n"urgent"?', 'Job 4 100 urgent.pdf'],
  ['report\u202efdp.exe', 'reportfdp.exe.pdf'],
  ['ab\udc00c\ud800', 'abc.pdf'],
  ['CON', 'CON_.pdf'],
  [' ... ', 'Untitled.pdf'],
])('converts %j to %j', (name, expected) => {
  expect(buildFileName(name, 'pdf')).toBe(expected);
});

it('truncates a long Chinese title at a character boundary', () => {
  expect(buildFileName('检'.repeat(200), 'fqform')).toBe(`${'检'.repeat(66)}.fqform`);
});

it('returns a valid name under 255 bytes for any text', () => {
  assert(
    property(string({ unit: 'binary', maxLength: 300, size: 'max' }), (name) => {
      const fileName = buildFileName(name, 'fqtemplate');
      expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThan(255);
      expect(fileName).toMatch(/^(?![. ])[^/\\:*?"<>|\0]+\.fqtemplate$/);
    }),
    { seed: 5 }
  );
});
