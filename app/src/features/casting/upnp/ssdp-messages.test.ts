import { parseLocationUrl } from './ssdp-messages';

const SENDER_ADDRESS = '127.0.0.2';

it('reads the first location header in any case', () => {
  const text = 'HTTP/1.1 200 OK\nlocation:http://127.0.0.2:1400/a.xml\nLOCATION: http://127.0.0.2/b.xml\n\n\0';

  expect(parseLocationUrl({ text, senderAddress: SENDER_ADDRESS })).toBe('http://127.0.0.2:1400/a.xml');
});

it.each(['http://127.0.0.1/a.xml', 'http://127.0.0.2@127.0.0.1/a.xml', 'file://127.0.0.2/a.xml', '/a.xml', ''])(
  'ignores the location "%s"',
  (location) => {
    const text = `HTTP/1.1 200 OK\r\nLOCATION: ${location}\r\n\r\n`;

    expect(parseLocationUrl({ text, senderAddress: SENDER_ADDRESS })).toBeNull();
  },
);
