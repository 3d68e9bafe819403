import { TENDERS } from '@footround/domain/invoices/tenders';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { useRuntime } from '../../../hooks/useRuntime.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useTask } from '../../../hooks/useTask.js';
import {
  issueInvoice,
  payInFull,
} from '../../../store/invoices/invoiceActions.js';
import PaymentSheet from '../payments/PaymentSheet.jsx';

/** The wrap-up's first step: whether it is `open`, its `buttons`, and its card's controls. */
export function usePaymentStep({ invoice, dueMinor }) {
  const navigation = useNavigation();
  const money = useMoney();
  const sheets = useSheets();
  const { haptics } = useRuntime().device;
  const [tender, setTender] = useState('cash');
  const [progress, setProgress] = useState('open');
  const paying = useAction(payInFull);
  const issuing = useAction(issueInvoice);
  const isDraft = invoice.status === 'draft';

  function passIfDone({ ok }) {
    if (ok) {
      haptics.success();
      setProgress('done');
    }
  }
  const issue = () => issuing.run(invoice).then(passIfDone);
  const skip = { label: 'Skip invoice', onPress: () => setProgress('skipped') };
  const edit = () =>
    navigation.navigate('InvoiceEditor', {
      appointmentId: invoice.appointmentId,
      returnOnIssue: true,
    });
  const payOtherAmount = useTask(async () => {
    if (await sheets.open(PaymentSheet, { invoice, dueMinor, tender })) {
      setProgress('done');
    }
  });

  function buttons() {
    if (!invoice.lines.length) {
      return {
        main: { label: 'Create invoice', onPress: edit },
        others: [skip],
      };
    }
    if (dueMinor <= 0) {
      const main = {
        label: 'Issue, with nothing to pay',
        busy: issuing.busy,
        onPress: issue,
      };
      return { main, others: [skip] };
    }
    return {
      main: {
        label: `Paid ${money.brief(dueMinor)} ${TENDERS[tender].phrase}`,
        busy: paying.busy || issuing.busy,
        onPress: () =>
          paying
            .run({ invoice, tender, amountMinor: dueMinor })
            .then(passIfDone),
      },
      others: isDraft
        ? [{ label: 'Pay later', onPress: issue }, skip]
        : [{ ...skip, label: 'Pay later' }],
    };
  }

  return {
    skipped: progress === 'skipped',
    open: progress === 'open' && (isDraft || dueMinor > 0),
    buttons: buttons(),
    tender,
    setTender,
    edit,
    payOtherAmount: payOtherAmount.run,
    reopen: () => setProgress('open'),
  };
}
