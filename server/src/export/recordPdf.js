import { wholeRecord } from '@footround/domain/patients/wholeRecord';
import { fullName } from '@footround/domain/records/patient';
import { box, columns, stack, text } from '../pdf/blocks.js';
import { createDocument } from '../pdf/document.js';
import { TYPE } from '../pdf/style.js';
import { eachRecord, historyOf } from '../records/walk.js';

const LABEL_WIDTH = 125;

// Longer text may outgrow a page, so it runs on rather than being kept whole.
const isShort = value => value.length < 600 && value.split('\n').length < 12;

function addEntry(pdf, { title, facts }, heading) {
  // Titles go with the first fact, so that none is left at the foot of a page.
  let above = [heading, title && text(title, TYPE.large)];
  let gap = heading ? 24 : 16;
  for (const { label, value } of facts) {
    const short = isShort(value);
    const name = text(label, TYPE.quiet);
    const fact = short ? columns([[name, LABEL_WIDTH], [text(value)]]) : name;
    pdf.add(stack([...above, fact], 8), { gap });
    if (!short) {
      pdf.addRunning(text(value));
    }
    above = [];
    gap = 3;
  }
}

/** Everything held about one patient, as the bytes of a PDF. */
export async function recordPdf(account, patient, today) {
  const practice = await account.practice();
  const catalogue = [];
  for await (const treatment of eachRecord(account, 'treatment')) {
    catalogue.push(treatment);
  }
  const history = await historyOf(account, patient.id);
  const { madeOn, sections } = wholeRecord(patient, history, {
    practice,
    catalogue,
    today,
  });

  const name = fullName(patient);
  const pdf = createDocument({
    title: `Patient record: ${name}`,
    author: practice.practiceName,
    footer: `Confidential: the record of ${name}`,
  });
  pdf.add(
    stack([
      text(name, TYPE.title),
      text(
        `Patient record held by ${practice.practiceName} on ${madeOn}`,
        TYPE.quiet,
      ),
    ]),
  );
  for (const { title, entries } of sections) {
    const heading = box(text(title, TYPE.heading), { padY: 3, ruled: true });
    if (!entries.length) {
      pdf.add(stack([heading, text('None', TYPE.quiet)], 8), { gap: 24 });
    }
    entries.forEach((entry, at) => addEntry(pdf, entry, at === 0 && heading));
  }
  return pdf.finish();
}
