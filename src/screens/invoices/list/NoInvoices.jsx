import { EmptyState } from '../../../components/common/index.js';
import { lookOf } from '../../../components/invoices/invoiceStatus.js';

const ALL_CLEAR = { icon: 'check-circle-outline', tone: 'good' };

const WORDING = {
  draft: { title: 'No drafts', hint: 'Tap + to start an invoice.' },
  issued: {
    ...ALL_CLEAR,
    title: 'No unpaid invoices',
    hint: 'An invoice is made ready each time you lock a note. For anything else, tap +.',
  },
  overdue: {
    ...ALL_CLEAR,
    title: 'Nothing overdue',
    hint: 'An unpaid invoice shows here the day after it is due.',
  },
  paid: {
    title: 'No paid invoices yet',
    hint: 'Open an issued invoice to record its payment.',
  },
  owedBack: { ...ALL_CLEAR, title: 'Nothing owed back' },
  void: { title: 'No void invoices' },
};

export default function NoInvoices({ filter, text }) {
  return text ? (
    <EmptyState
      icon="magnify"
      title="No invoices found"
      hint="Try the patient’s name, or the whole invoice number."
    />
  ) : (
    <EmptyState icon={lookOf(filter).icon} {...WORDING[filter]} />
  );
}
