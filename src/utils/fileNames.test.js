import {sanitizeFileName} from './fileNames';

test('keeps Chinese text and the extension', () => {
  expect(sanitizeFileName('随货同行单-DN-2027-0001.pdf')).toBe(
    '随货同行单-DN-2027-0001.pdf',
  );
});

test('replaces path separators and leading dots', () => {
  expect(sanitizeFileName('../A/B: C.pdf')).toBe('__A_B_C.pdf');
});

test('truncates a long name before its extension', () => {
  expect(sanitizeFileName(`${'院'.repeat(200)}.xlsx`)).toBe(
    `${'院'.repeat(60)}.xlsx`,
  );
});
