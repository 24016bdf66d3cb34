import fc from 'fast-check';
import * as v from 'valibot';
import { freeProjectName, projectNameSchema } from './projectName';

function read(name, taken = []) {
  const result = v.safeParse(projectNameSchema(taken), name);
  return result.success ? result.output : result.issues[0].message;
}

test.each([
  ['  Kitchen Remodel\n', 'Kitchen Remodel'],
  ['Kitchen\u00A0 Remodel', 'Kitchen Remodel'],
  ['\uFEFFKitchen\u200B', 'Kitchen'],
  ['Cafe\u0301', 'Café'],
  ['👩‍🔧', '👩‍🔧'],
  ['📷'.repeat(60), '📷'.repeat(60)],
  ['📷'.repeat(61), 'Use 60 characters or fewer.'],
  ['', 'Enter a name.'],
  [' \u200D\t', 'Enter a name.'],
])('%j reads as %j', (typed, expected) => {
  expect(read(typed)).toBe(expected);
});

test.each([
  ['receipts', 'Receipts'],
  ['CAFE\u0301', 'café'],
  ['STRASSE', 'Straße'],
  ['ΟΔΟΣ', 'οδος'],
])('%j is the same name as %j', (typed, taken) => {
  expect(read(typed, [taken])).toBe('You already have a project with this name.');
});

test('an accent makes a different name', () => {
  expect(read('Cafe', ['Café'])).toBe('Cafe');
});

test('a clashing name always gets a valid, free one', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 70, size: 'max' }), (tail) => {
      const taken = [];
      for (let copy = 0; copy < 3; copy++) {
        const name = freeProjectName(`a${tail}`, taken);
        expect(read(name, taken)).toBe(name);
        taken.push(name);
      }
    }),
    { seed: 1 },
  );
});
