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
  const header =
    title && box(text(`${title}, continued`, TYPE.strong), { padY: 4 });
  facts.forEach(({ label, value }, at) => {
    const name = text(label, TYPE.quiet);
    const fact = isShort(value)
      ? columns([[name, LABEL_WIDTH], [text(value)]])
      : name;
    if (at === 0) {
      // Titles go with the first fact, so that none ends a page.
      const titled = [heading, title && text(title, TYPE.large), fact];
      pdf.add(stack(titled, 8), { gap: heading ? 24 : 16 });
    } else {
      pdf.add(fact, { gap: 3, header });
    }
    if (!isShort(value)) {
      pdf.addRunning(text(value));
    }
  });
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
