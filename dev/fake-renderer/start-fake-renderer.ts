import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import Fastify from 'fastify';
import { buildEnvelope } from '../../app/src/features/casting/upnp/soap';
import { buildTextElements, getElement, getText, parseXml } from '../../app/src/features/casting/upnp/xml';
import { buildDeviceDescription, buildServiceDescription } from './fake-descriptions';
import { DEFAULT_SETTINGS, type FakeRendererSettings } from './fake-renderer-settings';
import { createFakeServices, type FakeService } from './fake-services';
import { createFakeSsdpClient, DESCRIPTION_PATH, type FakeSsdpClient } from './fake-ssdp-client';
import { createFakeTransport, type FakeTransport, type FakeTransportState } from './fake-transport';
import { UpnpFault } from './upnp-fault';

export interface FakeRendererOptions extends Partial<FakeRendererSettings> {
  /** An IPv4 address. Defaults to 127.0.0.1. */
  host?: string;
  /** Defaults to a free port. */
  port?: number;
}

export interface FakeRenderer {
  url: string;
  settings: FakeRendererSettings;
  /** A client on whose network only this renderer answers. */
  ssdpClient: FakeSsdpClient;
  getState: () => FakeTransportState & { volume: number };
  /** The renderer's own controls, or another controller. */
  transport: FakeTransport;
  /** Every SOAP request that was not dropped. */
  requests: { action: string; body: string }[];
  /** Closes the connection of the next `requestCount` requests without processing them. */
  dropRequests: (requestCount: number) => void;
  close: () => Promise<void>;
}

export async function startFakeRenderer(options: FakeRendererOptions = {}): Promise<FakeRenderer> {
  const { host = '127.0.0.1', port = 0, ...overrides } = options;
  const settings = { ...DEFAULT_SETTINGS, udn: `uuid:${randomUUID()}`, ...overrides };
  const transport = createFakeTransport(settings);
  const { services, getVolume } = createFakeServices(settings, transport);
  const requests: FakeRenderer['requests'] = [];
  let remainingDropCount = 0;

  async function runAction(service: FakeService, soapAction: string, body: string): Promise<string> {
    const [, serviceType, action = ''] = /^"(.+)#(\w+)"$/.exec(soapAction) ?? [];
    requests.push({ action, body });
    const handleAction = service.actions[action];
    const actionElement = getElement(parseXml(body), `Envelope/Body/${action}`);
    const isSupported = serviceType === service.type && !settings.unsupportedActions.includes(action);
    if (!handleAction || !isSupported || actionElement === undefined) {
      throw new UpnpFault(401, `Invalid action ${soapAction}`);
    }
    if (service.name !== 'ConnectionManager' && getText(actionElement, 'InstanceID') !== '0') {
      throw new UpnpFault(718, 'Invalid InstanceID');
    }
    const outputArguments = await handleAction((name) => {
      if (getElement(actionElement, name) === undefined) {
        throw new UpnpFault(402, `Action ${action} lacks argument ${name}`);
      }
      return getText(actionElement, name);
    });
    const tagName = `u:${action}Response`;
    return `<${tagName} xmlns:u="${service.type}">${buildTextElements(outputArguments ?? {})}</${tagName}>`;
  }

  const app = Fastify({ forceCloseConnections: true });
  await app.register(cors, { maxAge: 3600 });
  app.addContentTypeParser('text/xml', { parseAs: 'string' }, (_request, body, done) => done(null, body));
  app.addHook('onRequest', (request, reply, done) => {
    if (remainingDropCount > 0) {
      remainingDropCount -= 1;
      request.socket.destroy();
      return;
    }
    reply.type('text/xml; charset="utf-8"');
    done();
  });
  app.get(DESCRIPTION_PATH, () => buildDeviceDescription(settings, services));
  for (const service of services) {
    app.get(`/${service.name}/scpd.xml`, () => buildServiceDescription(settings, service));
    app.post<{ Body: string }>(`/${service.name}/control`, async ({ headers, body }) =>
      buildEnvelope(await runAction(service, String(headers.soapaction), body)),
    );
  }
  app.setErrorHandler((error, _request, reply) => reply.code(500).type('text/xml').send(buildFault(error)));
  const url = await app.listen({ host, port });

  return {
    url,
    settings,
    ssdpClient: createFakeSsdpClient([{ url }]),
    getState: () => ({ ...transport.getState(), volume: getVolume() }),
    transport,
    requests,
    dropRequests(requestCount) {
      remainingDropCount = requestCount;
    },
    close: () => app.close(),
  };
}

function buildFault(error: unknown): string {
  const errorCode = error instanceof UpnpFault ? error.code : 501;
  const details = buildTextElements({ errorCode, errorDescription: String(error) });
  return buildEnvelope(`<s:Fault>
    <faultcode>s:Client</faultcode><faultstring>UPnPError</faultstring>
    <detail><UPnPError xmlns="urn:schemas-upnp-org:control-1-0">${details}</UPnPError></detail>
  </s:Fault>`);
}
