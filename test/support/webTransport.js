const { Agent } = require('node:http');
const XMLHttpRequest = require('xhr2');

// Firestore sends its transactions with this. Phones have one; Node has none.
globalThis.XMLHttpRequest = XMLHttpRequest;

// The emulator closes connections without notice. A phone or a browser then quietly opens another,
// but Node fails the request, so it reuses none.
XMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

const nodeFetch = fetch;
globalThis.fetch = (...parts) => {
  const request = new globalThis.Request(...parts);
  request.headers.set('Connection', 'close');
  return nodeFetch(request);
};
