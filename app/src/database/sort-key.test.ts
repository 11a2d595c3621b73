import { getSortKey } from './sort-key';

it.each([
  ['1962–1966', '1999'],
  ['Hits 1970-1978', 'Hits 1980'],
  ['Sonata Op. 27/2', 'Sonata Op. 28'],
  ['Live 1977-12-30', 'Live 1978-5-8'],
  ['311', '10,000 Maniacs'],
])('sorts "%s" before "%s"', (firstName, secondName) => {
  expect(getSortKey(firstName) < getSortKey(secondName)).toBe(true);
});
