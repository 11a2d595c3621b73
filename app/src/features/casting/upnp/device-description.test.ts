import { parseDeviceDescription } from './device-description';

function parseControlUrl(controlUrl: string, urlBase = ''): string | undefined {
  const xml = `<root><URLBase>${urlBase}</URLBase><device>
    <deviceType>urn:schemas-upnp-org:device:MediaRenderer:3</deviceType><UDN>uuid:1</UDN>
    <serviceList><service>
      <serviceType>urn:schemas-upnp-org:service:AVTransport:3</serviceType><controlURL>${controlUrl}</controlURL>
    </service></serviceList>
  </device></root>`;
  return parseDeviceDescription(xml, 'http://127.0.0.2:1400/upnp/device.xml')?.avTransport.controlUrl;
}

it('resolves a relative control URL against the location', () => {
  expect(parseControlUrl('control')).toBe('http://127.0.0.2:1400/upnp/control');
});

it('prefers URLBase to the location', () => {
  expect(parseControlUrl('control', 'http://127.0.0.2:8080/')).toBe('http://127.0.0.2:8080/control');
});

it('ignores a URLBase on another address', () => {
  expect(parseControlUrl('/control', 'http://127.0.0.1:8080/')).toBe('http://127.0.0.2:1400/control');
});

it.each(['http://127.0.0.1/control', '//127.0.0.1/control', ''])('refuses the control URL "%s"', (controlUrl) => {
  expect(parseControlUrl(controlUrl)).toBeUndefined();
});
