import { buildFileName } from '../../services/export/buildFileName';

test.each([
  ['an ordinary name', '2027-0042 RB 204 loading', '2027-0042 RB 204 loading.pdf'],
  ['slashes', '../RB 204/A\\B', '-RB 204-A-B.pdf'],
  ['markup', '<script>', '-script-.pdf'],
  ['a formula', '=1+1', '=1+1.pdf'],
  ['URI syntax', 'RB #4 %2F?', 'RB -4 -2F-.pdf'],
  ['square brackets', 'RB 204 [old]', 'RB 204 -old-.pdf'],
  ['line breaks', 'RB\r\n204\t', 'RB 204.pdf'],
  ['a right-to-left override', 'RB\u202Eexe', 'RB-exe.pdf'],
  ['emoji and non-Latin scripts', 'Дунай 长江 🚢', 'Дунай 长江 🚢.pdf'],
])('builds a valid file name from %s', (_description, baseName, expectedName) => {
  expect(buildFileName(baseName, 'pdf')).toBe(expectedName);
});

test('shortens a long name to whole characters within 255 bytes, and keeps the extension', () => {
  const fileName = buildFileName('🚢'.repeat(200), 'xlsx');

  expect(fileName).toMatch(/^(🚢)+\.xlsx$/u);
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
