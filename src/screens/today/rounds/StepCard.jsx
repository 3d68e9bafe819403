import { balanceOf } from '@footround/domain/invoices/balance';
import { useMoney } from '../../../hooks/useMoney.js';
import { formatDay, formatTime } from '../../../utils/dates.js';
import { dotted } from '../../../utils/words.js';
import TaskCard from '../components/TaskCard.jsx';

/** A TaskCard for a `step` of messageRound. */
export default function StepCard({ task, step, children }) {
  const money = useMoney();
  const { item, patient, invoice } = step;
  const detail = invoice
    ? dotted(
        invoice.number,
        `${money.brief(balanceOf(invoice))} due ${formatDay(invoice.dueAt)}`,
      )
    : `Tomorrow at ${formatTime(item.at)}`;
  return <TaskCard {...{ task, item, patient, detail }}>{children}</TaskCard>;
}
