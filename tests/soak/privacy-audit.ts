import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { inspect } from 'node:util';
import type { HttpResource } from '../../app/src/adapters/fetch';
import type { FakeMediaServer } from '../../dev/fake-media-server/start-fake-media-server';
import { DESCRIPTION_PATH } from '../../dev/fake-renderer/fake-ssdp-client';
import type { SoakNetwork } from './soak-network';
import type { ReportViolation } from './violations';

export interface PrivacyAudit {
  /** Checks a request of the app, or an address that the app gave to the audio engine or the file store. */
  checkRequest: (request: HttpResource & { body?: string }) => void;
  checkError: (error: unknown) => void;
  /** Reads every file under `directory`, the databases and their WAL files included. The app must be idle. */
  checkFiles: (directory: string) => void;
}

export function createPrivacyAudit(network: SoakNetwork, reportViolation: ReportViolation): PrivacyAudit {
  const { otherRenderer, proxy, renderer } = network;
  const serversByToken = new Map<string, FakeMediaServer>();

  /** Returns the header value and the tokens in `content`. A revoked token stays a secret. */
  function findSecrets(content: string | Buffer): string[] {
    for (const server of Object.values(network.servers)) {
      server.state.getSessions().forEach(({ accessToken }) => serversByToken.set(accessToken, server));
    }
    return [proxy.headerValue, ...serversByToken.keys()].filter((secret) => content.includes(secret));
  }

  function canReceiveSecret(url: string, secret: string): boolean {
    if (secret === proxy.headerValue) {
      return url.startsWith(`${proxy.url}/`);
    }
    return network.findServer(url) === serversByToken.get(secret) || url.startsWith(`${renderer.url}/`);
  }

  return {
    checkRequest({ url, headers, body }) {
      const isRendererRequest = url.startsWith(`${renderer.url}/`) || url === otherRenderer.url + DESCRIPTION_PATH;
      if (!network.findServer(url) && !isRendererRequest) {
        reportViolation('foreignRequest', url);
      }
      if (findSecrets(JSON.stringify([url, headers, body])).some((secret) => !canReceiveSecret(url, secret))) {
        reportViolation('leakedSecret', `The request for ${url} has another host's secret`);
      }
    },
    checkError(error) {
      if (findSecrets(inspect(error)).length > 0) {
        reportViolation('leakedSecret', `An error has a secret: ${inspect(error)}`);
      }
    },
    checkFiles(directory) {
      for (const entry of readdirSync(directory, { recursive: true, withFileTypes: true })) {
        if (entry.isFile() && findSecrets(readFileSync(path.join(entry.parentPath, entry.name))).length > 0) {
          reportViolation('leakedSecret', `The file ${entry.name} has a secret`);
        }
      }
    },
  };
}
