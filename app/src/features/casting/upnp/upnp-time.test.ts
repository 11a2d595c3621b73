import { formatUpnpTime, parseUpnpTime } from './upnp-time';

it.each([
  ['0:00:32', 32_000],
  ['00:01:32.552', 92_552],
  ['+1:00:00', 3_600_000],
  ['-0:00:01', null],
  ['NOT_IMPLEMENTED', null],
  ['', null],
])('parses "%s" as %s', (text, expectedMs) => {
  expect(parseUpnpTime(text)).toBe(expectedMs);
});

it('formats whole seconds', () => {
  expect(formatUpnpTime(3_725_999)).toBe('1:02:05');
});
