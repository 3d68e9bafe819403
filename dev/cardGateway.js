import { startCardGateway } from '../test/cardGateway/startCardGateway.js';
import { bodyOf } from '../test/server/httpClient.js';

// The same each run, since the local server keeps it and the stand-in keeps nothing.
const apiKey = 'stand-in-key';

/** The stand-in card gateway, with one merchant for any local practice to use. */
export async function startSampleGateway() {
  const gateway = await startCardGateway();
  gateway.addMerchant({ apiKey });
  return {
    url: gateway.url,
    apiKey,
    connect: async ({ http }) =>
      bodyOf(await http.put('/card-gateway', { apiKey })),
  };
}
