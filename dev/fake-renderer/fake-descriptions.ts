import { buildTextElements } from '../../app/src/features/casting/upnp/xml';
import type { FakeRendererSettings } from './fake-renderer-settings';
import type { FakeService } from './fake-services';
import { RENDERER_DEVICE_TYPE } from './fake-ssdp-client';

export function buildDeviceDescription({ name, udn }: FakeRendererSettings, services: FakeService[]): string {
  const properties = buildTextElements({ deviceType: RENDERER_DEVICE_TYPE, friendlyName: name, UDN: udn });
  const serviceElements = services.map((service) => {
    const urls = { SCPDURL: `/${service.name}/scpd.xml`, controlURL: `/${service.name}/control` };
    return `<service>${buildTextElements({ serviceType: service.type, ...urls })}</service>`;
  });
  return `<?xml version="1.0"?>
    <root xmlns="urn:schemas-upnp-org:device-1-0">
      <device>${properties}<serviceList>${serviceElements.join('')}</serviceList></device>
    </root>`;
}

export function buildServiceDescription(settings: FakeRendererSettings, service: FakeService): string {
  const actionElements = Object.keys(service.actions)
    .filter((name) => !settings.unsupportedActions.includes(name))
    .map((name) => `<action><name>${name}</name></action>`);
  const volumeVariable = `<stateVariable>
      <name>Volume</name>
      <allowedValueRange><minimum>0</minimum><maximum>${settings.maxVolume}</maximum></allowedValueRange>
    </stateVariable>`;
  return `<?xml version="1.0"?>
    <scpd xmlns="urn:schemas-upnp-org:service-1-0">
      <actionList>${actionElements.join('')}</actionList>
      <serviceStateTable>${service.name === 'RenderingControl' ? volumeVariable : ''}</serviceStateTable>
    </scpd>`;
}
