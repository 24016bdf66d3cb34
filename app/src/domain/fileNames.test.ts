import fc from 'fast-check';
import fs from 'node:fs';
import path from 'node:path';
import { tempFolder } from '../../test/support/tempFolder';
import { createNamer, timeName } from './fileNames';

test('awkward names stay readable, distinct and valid, with their extensions', () => {
  const name = createNamer();
  const names = [
    '12/B: "east"',
    'Кухня',
    '台所',
    'CON',
    'nul.txt',
    '...',
    '😀'.repeat(60),
    `${'😀'.repeat(59)}!`,
  ];
  expect(names.map((text) => name(text, 'pdf'))).toEqual([
    "12-B- 'east'.pdf",
    'Кухня.pdf',
    '台所.pdf',
    'CON_.pdf',
    'nul_.txt.pdf',
    'Untitled.pdf',
    `${'😀'.repeat(50)}.pdf`,
    `${'😀'.repeat(50)} (2).pdf`,
  ]);
});

test('any texts give as many files, in one folder, even where case is ignored', () => {
  const tricky = fc.constantFrom(
    'a',
    'A',
    'a (2)',
    'é',
    'e\u0301',
    '../a',
    'a.',
    ' a',
    'a\u202Egpj',
    '台'.repeat(99),
  );
  fc.assert(
    fc.property(
      fc.array(fc.oneof(tricky, fc.string({ unit: 'binary', maxLength: 80, size: 'max' }))),
      (texts) => {
        const name = createNamer();
        const folder = tempFolder();
        for (const text of texts) fs.writeFileSync(path.join(folder, name(text, 'jpg')), '');
        const written = fs.readdirSync(folder);
        expect(new Set(written.map((file) => file.normalize().toLowerCase())).size).toBe(texts.length);
        for (const file of written) expect(file).toMatch(/^(?![. ])[^\\/:*?"<>|\p{Cc}\u202E]+\.jpg$/u);
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});

test('a time is named as the device shows it', () => {
  expect(timeName(new Date(2027, 0, 8, 14, 3, 22).toISOString())).toBe('2027-01-08 14.03.22');
});
