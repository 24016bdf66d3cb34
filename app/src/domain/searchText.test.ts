import { foldForSearch } from './searchText';

test.each([
  ['Café', 'cafe'],
  ['Cafe\u0301', 'CAFÉ'],
  ['Straße', 'STRASSE'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['Ёлка', 'елка'],
  ['Tom’s', "tom's"],
  ['north\n  wall', 'north wall'],
  ['ＡＢＣ', 'abc'],
])('%s is found by %s', (text, typed) => {
  expect(foldForSearch(text)).toBe(foldForSearch(typed));
});

test.each([
  ['かき', 'がぎ'],
  ['कम', 'काम'],
  ['50%', '50_'],
])('%s and %s stay different', (one, other) => {
  expect(foldForSearch(one)).not.toBe(foldForSearch(other));
});
