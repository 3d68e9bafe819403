// Does the core job on the server that is installed in the given folder.
import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { openHosting } from './hosting.js';
import { bodyOf } from './httpClient.js';
import { practiceWrite } from './practiceWrites.js';
import { startRealPhone } from './realPhone.js';
import { anEmail } from './testServer.js';

// Long enough to be read in a thread, whose file nothing else imports.
const PATIENT_LIST = `Name,Date of birth,Address,Postcode\n${'Ada Brown,05/07/1948,1 High St,SY8 1AA\n'.repeat(500)}`;

const packages = path.resolve(process.argv[2], 'node_modules');
assert.deepEqual(
  (await readdir(packages)).filter(name => /^react/.test(name)),
  [],
);

const command = path.join(packages, '.bin/footround-server');
const host = await openHosting({ command });
let phone;
try {
  const instance = await host.serve();
  phone = await startRealPhone(host, anEmail());
  await phone.save([practiceWrite(phone)]);
  const { invoice } = await phone.visit();
  assert.equal(invoice.numberConfirmed, true);
  assert.match(bodyOf(await host.http.get(invoice.paymentLinkUrl)), /£35\.00/);
  assert.match(bodyOf(await host.http.get(invoice.pdfUrl)), /^%PDF/);

  const { http } = await host.signIn();
  const { rows } = bodyOf(await http.post('/import/patients', PATIENT_LIST));
  assert.equal(rows.length, 500);
  assert.equal((await host.run(['backup', 'copy.sqlite'])).status, 0);
  assert.equal(await instance.stop(), 0);
  console.log(`${command} did the core job.`);
} finally {
  await phone?.stop();
  await host.close();
}
