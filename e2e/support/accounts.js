import { addSample } from '../../dev/sample/addSample.js';

/**
 * A new account, as a client signed in to the server. `practice` is `none`
 * (setup is still to do), `empty` (no patients yet) or a size of the sample.
 */
export async function createAccount({ server }, practice) {
  const account = await server.signIn();
  if (practice !== 'none') {
    await addSample(account, { now: server.clock.now(), size: practice });
  }
  return account;
}
