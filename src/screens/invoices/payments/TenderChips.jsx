import { MANUAL_TENDERS, TENDERS } from '@footround/domain/invoices/tenders';
import { ChoiceChips } from '../../../components/common/index.js';

const OPTIONS = MANUAL_TENDERS.map(value => ({
  value,
  label: TENDERS[value].name,
}));

export default function TenderChips(props) {
  return <ChoiceChips aria-label="Paid by" options={OPTIONS} {...props} />;
}
