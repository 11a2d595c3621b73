import https from 'node:https';
import { runBackend } from '../../../backend/src/run-backend.ts';

const standInOrigin = process.argv[2];

// A library that bypasses `fetchFromStandIn` fails here instead of reaching a real store.
https.globalAgent = new https.Agent({
  lookup: (hostname, _options, callback) => callback(new Error(`Tests must not contact ${hostname}`), []),
});

/** Sends a request for `https://<host>/<path>` to `<standInOrigin>/<host>/<path>`. */
const fetchFromStandIn: typeof fetch = (input, init) => {
  const { host, pathname, search } = new URL(input instanceof Request ? input.url : input);
  return fetch(`${standInOrigin}/${host}${pathname}${search}`, init);
};

await runBackend(fetchFromStandIn);
