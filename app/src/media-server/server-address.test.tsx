// This runs under the phone presets, where the global URL is Expo's.
import { parseServerAddress } from './server-address';

it.each([
  ['  https://music.example.com \n', 'https://music.example.com'],
  ['HTTPS://Music.Example.COM/', 'https://music.example.com'],
  ['https://music.example.com:443//', 'https://music.example.com'],
  ['http://192.168. 1.5 : 8096', 'http://192.168.1.5:8096'],
  ['\u200ehttp://nas:8096\u200b', 'http://nas:8096'],
  ['http:/nas', 'http://nas'],
  ['https//nas', 'https://nas'],
  ['http://[FD00::5]:8096', 'http://[fd00::5]:8096'],
  ['https://música.example', 'https://xn--msica-7ua.example'],
  ['https://example.com/Jellyfin/', 'https://example.com/Jellyfin'],
  ['https://example.com/web/index.html#/home', 'https://example.com'],
  ['https://example.com/media/web/#/details?id=1', 'https://example.com/media'],
  ['https://example.com/web/index.html?start=1#!/item?id=7', 'https://example.com'],
  ['https://example.com/web/jellyfin', 'https://example.com/web/jellyfin'],
  ['https://web', 'https://web'],
  ['<https://music.example.com>', 'https://music.example.com'],
  ['“https://music.example.com/jellyfin”', 'https://music.example.com/jellyfin'],
  ['(http://nas:8096).', 'http://nas:8096'],
  ['https://music.example.com.', 'https://music.example.com'],
  ['https://example.com/web/index.html,', 'https://example.com'],
  ['http://https://music.example.com', 'https://music.example.com'],
  ['http:\\\\nas:8096', 'http://nas:8096'],
  ['http:nas:8096', 'http://nas:8096'],
  ['http：／／nas：８０９６', 'http://nas:8096'],
])('reads %p as only %s', (text, expectedUrl) => {
  expect(parseServerAddress(text)).toEqual({ candidateUrls: [expectedUrl], hasExplicitScheme: true });
});

it.each([
  ['nas:8096', ['https://nas:8096', 'http://nas:8096']],
  ['"nas:8096"', ['https://nas:8096', 'http://nas:8096']],
  ['nas:443', ['https://nas', 'http://nas:443']],
  ['[::1]:8096/web/', ['https://[::1]:8096', 'http://[::1]:8096']],
  ['NAS/media', ['https://nas/media', 'https://nas:8920/media', 'http://nas:8096/media', 'http://nas/media']],
  ['fd00::5', ['https://[fd00::5]', 'https://[fd00::5]:8920', 'http://[fd00::5]:8096', 'http://[fd00::5]']],
])('tries HTTPS first for %p', (text, candidateUrls) => {
  expect(parseServerAddress(text)).toEqual({ candidateUrls, hasExplicitScheme: false });
});

it.each([
  '',
  '  ',
  'https://',
  'ftp://nas',
  'file:///music',
  'mailto:a@example.com',
  'my music server',
  'nas:99999',
  'https://user:secret@nas',
])('refuses %p', (text) => {
  expect(() => parseServerAddress(text)).toThrow(expect.objectContaining({ reason: 'invalidAddress' }) as Error);
});

it('refuses an address past the length limit', () => {
  expect(() => parseServerAddress(`nas/${'a'.repeat(2048)}`)).toThrow('exceeds 2048');
});
