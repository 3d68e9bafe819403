import { pushWrites } from '../../dev/sample/pushWrites.js';
import { samplePractice } from '../../dev/sample/samplePractice.js';

/**
 * A new account, as a client signed in to the server. `practice` is `none`
 * (setup is still to do), `empty` (no patients yet) or a size of the sample.
 */
export async function createAccount({ server }, practice) {
  const account = await server.signIn();
  if (practice !== 'none') {
    const { practitionerId } = account;
    const now = server.clock.now();
    await pushWrites(
      account,
      samplePractice({ practitionerId, now, size: practice }),
    );
  }
  return account;
}
