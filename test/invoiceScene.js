import { newDraft } from '@footround/domain/invoices/drafting';
import { issueInvoice } from '../src/store/invoices/invoiceActions.js';
import { anInvoice } from './builders.js';
import { storeScene } from './storeScene.js';

/** A storeScene that can `draft` and `issue` invoices for its patient. */
export async function invoiceScene(options) {
  const scene = await storeScene(options);
  const { practice, patient } = scene;

  /** A draft of 2 × £30 less £5, unless told otherwise. */
  function draft(changes) {
    const { lines, discountMinor } = anInvoice();
    const blank = newDraft({ practice, patient });
    return { ...blank, lines, discountMinor, ...changes };
  }

  return {
    ...scene,
    draft,
    issue: changes => scene.act(issueInvoice, draft(changes)),
  };
}
