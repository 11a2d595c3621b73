import { toCustomHeaders, validateHeaderFields } from './custom-headers';

it.each([
  ['a name with a space', 'Client Id', 'secret', 'invalidName'],
  ['a value without a name', '', 'secret', 'invalidName'],
  ['a name that the app sets, in any case', 'AUTHORIZATION', 'Basic abc', 'reservedName'],
  ['a name without a value', 'Client-Id', ' ', 'invalidValue'],
  ['a value with a line break', 'Client-Id', 'a\r\nHost: b', 'invalidValue'],
  ['a value outside ASCII', 'Client-Id', 'clau secreta ñ', 'invalidValue'],
  ['a value above 4,096 characters', 'Client-Id', 'a'.repeat(4097), 'invalidValue'],
])('refuses %s', (_description, name, value, expectedError) => {
  expect(validateHeaderFields([{ name, value }])).toEqual([expectedError]);
});

it('refuses the second of two names that differ only in case', () => {
  const fields = ['Client-Id', 'client-id'].map((name) => ({ name, value: 'secret' }));

  expect(validateHeaderFields(fields)).toEqual([null, 'duplicateName']);
});

it('removes the colon and the spaces of a pasted header', () => {
  expect(toCustomHeaders([{ name: ' Client-Id : ', value: ' secret\n' }])).toEqual({ 'Client-Id': 'secret' });
});

it('accepts and omits a blank field', () => {
  const fields = [{ name: ' ', value: '' }];

  expect(validateHeaderFields(fields)).toEqual([null]);
  expect(toCustomHeaders(fields)).toEqual({});
});
