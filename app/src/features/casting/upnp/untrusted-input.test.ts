import * as fc from 'fast-check';
import type { Fetch } from '../../../adapters/fetch';
import { type DeviceDescription, parseDeviceDescription } from './device-description';
import { parseActionNames, parseMaxVolume } from './renderer-capabilities';
import { createRendererClient, type RendererClient } from './renderer-client';
import { buildEnvelope } from './soap';
import { parseLocationUrl } from './ssdp-messages';
import { ignoreUpnpError } from './upnp-error';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const DEVICE_ADDRESS = '127.0.0.2';
const DEVICE_URL = `http://${DEVICE_ADDRESS}:1400/device.xml`;

const DATAGRAM = `HTTP/1.1 200 OK\r\nLOCATION: ${DEVICE_URL}\r\n\r\n`;
const DESCRIPTION_XML = `<root><URLBase>${DEVICE_URL}</URLBase><device><deviceList><device>
  <deviceType>urn:schemas-upnp-org:device:MediaRenderer:1</deviceType><UDN>uuid:1</UDN><serviceList><service>
  <serviceType>urn:schemas-upnp-org:service:AVTransport:1</serviceType><controlURL>${DEVICE_URL}</controlURL>
  </service></serviceList></device></deviceList></device></root>`;
const SCPD_XML = `<scpd><actionList><action><name>Play</name></action></actionList><serviceStateTable><stateVariable>
  <name>Volume</name><allowedValueRange><maximum>60</maximum></allowedValueRange>
  </stateVariable></serviceStateTable></scpd>`;
const RESPONSE_XML = buildEnvelope(`<u:GetPositionInfoResponse><RelTime>0:00:07</RelTime></u:GetPositionInfoResponse>
  <u:GetTransportInfoResponse><CurrentTransportState>PLAYING</CurrentTransportState></u:GetTransportInfoResponse>`);

const SYNTAX_FRAGMENTS = `< > </ /> <a> </a> <__proto__> <constructor/> <![CDATA[ <!-- <? <!DOCTYPE[<!ENTITY & &#0;
  &#x110000; " @ // \\ : [ % 9999999999 \0`.split(/\s+/);

/** Returns arbitrary text, and copies of `validText` in which a few ranges are replaced. */
function createCorruptedText(validText: string): fc.Arbitrary<string> {
  const arbitraryText = fc.string({ unit: 'binary' });
  const edit = fc.tuple(
    fc.nat(validText.length),
    fc.nat(20),
    fc.oneof(fc.constantFrom(...SYNTAX_FRAGMENTS), arbitraryText),
  );
  const editedText = fc
    .array(edit, { maxLength: 4 })
    .map((edits) =>
      edits.reduce(
        (text, [index, length, insertion]) => text.slice(0, index) + insertion + text.slice(index + length),
        validText,
      ),
    );
  return fc.oneof({ arbitrary: editedText, weight: 9 }, { arbitrary: arbitraryText, weight: 1 });
}

function createClientWithResponse(status: number, body: string): RendererClient {
  const fetch: Fetch = () => Promise.resolve({ status, body, getHeader: () => null });
  const description: DeviceDescription = {
    locationUrl: DEVICE_URL,
    udn: 'uuid:1',
    name: 'Speaker',
    avTransport: { type: 'urn:schemas-upnp-org:service:AVTransport:1', controlUrl: DEVICE_URL, scpdUrl: null },
    renderingControl: null,
    connectionManager: null,
  };
  return createRendererClient(fetch, description);
}

it("reads any datagram as a URL on the sender's address, or as nothing", async () => {
  await fc.assert(
    fc.property(createCorruptedText(DATAGRAM), (text) => {
      const locationUrl = parseLocationUrl({ text, senderAddress: DEVICE_ADDRESS });
      return locationUrl === null || new URL(locationUrl).hostname === DEVICE_ADDRESS;
    }),
    PROPERTY_OPTIONS,
  );
});

it('reads any device description as a renderer on its own address, or as nothing', async () => {
  await fc.assert(
    fc.property(createCorruptedText(DESCRIPTION_XML), (xml) => {
      const description = parseDeviceDescription(xml, DEVICE_URL);
      return description === null || new URL(description.avTransport.controlUrl).hostname === DEVICE_ADDRESS;
    }),
    PROPERTY_OPTIONS,
  );
});

it('reads any service description as action names and a plausible volume range', async () => {
  await fc.assert(
    fc.property(createCorruptedText(SCPD_XML), (xml) => {
      const maxVolume = parseMaxVolume(xml);
      return maxVolume > 0 && maxVolume <= 255 && parseActionNames(xml).length <= 1;
    }),
    PROPERTY_OPTIONS,
  );
});

it('reads any SOAP body as a valid position, or as a UpnpError', async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(200, 500), createCorruptedText(RESPONSE_XML), async (statusCode, body) => {
      const status = await createClientWithResponse(statusCode, body).fetchStatus().catch(ignoreUpnpError);
      return Number.isSafeInteger(status?.positionMs ?? 0);
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps a token that a fault quotes out of the error message', async () => {
  const fault = buildEnvelope(`<s:Fault><detail><UPnPError>
    <errorCode>716</errorCode><errorDescription>Cannot open stream.flac?ApiKey=secret</errorDescription>
  </UPnPError></detail></s:Fault>`);

  await expect(createClientWithResponse(500, fault).sendPlay()).rejects.toMatchObject({
    message: 'Action Play failed with status 500 and errorCode 716',
  });
});
