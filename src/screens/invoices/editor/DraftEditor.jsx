import { totalsProblem } from '@footround/domain/invoices/totals';
import { fullName } from '@footround/domain/records/patient';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v7 as uuid } from 'uuid';
import {
  ButtonPair,
  IconButton,
  Notice,
  Screen,
} from '../../../components/common/index.js';
import { useAfterDoubleTap } from '../../../hooks/useAfterDoubleTap.js';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { useRuntime } from '../../../hooks/useRuntime.js';
import { usePractice } from '../../../hooks/useSession.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useTask } from '../../../hooks/useTask.js';
import { useToast } from '../../../hooks/useToast.js';
import { useZodForm } from '../../../hooks/useZodForm.js';
import {
  discardDraft,
  issueInvoice,
  saveDraft,
} from '../../../store/invoices/invoiceActions.js';
import { draftFrom, draftSchema, formValuesOf } from './draftForm.js';
import LineFields from './LineFields.jsx';
import PayerFields from './PayerFields.jsx';
import TotalFields from './TotalFields.jsx';

const DELETE_QUESTION = {
  title: 'Delete this draft?',
  body: 'It has no number yet, so it leaves no gap.',
  confirmLabel: 'Delete',
  cancelLabel: 'Keep it',
  danger: true,
};

function titleOf({ id, correctsId }) {
  if (correctsId) {
    return 'Corrected copy';
  }
  return id ? 'Draft invoice' : 'New invoice';
}

export default function DraftEditor({
  invoice,
  patient,
  movingMinor,
  returnOnIssue,
}) {
  const navigation = useNavigation();
  const { store } = useRuntime();
  const practice = usePractice();
  const money = useMoney();
  const sheets = useSheets();
  const toast = useToast();
  const ready = useAfterDoubleTap();
  // Fixed from the start, so that a second tap cannot make a second invoice.
  const [start] = useState(() => ({ id: uuid(), ...invoice }));
  const [triedEmpty, setTriedEmpty] = useState(false);
  const form = useZodForm(draftSchema(practice), formValuesOf(start, patient));
  const allowLeave = useLeaveGuard(form.formState.isDirty);
  const draft = draftFrom(form.watch(), start, practice);
  const isEmpty = !draft.lines.length;

  const finish = useTask(async (action, argument, onDone) => {
    // A screen that is sliding away still takes taps.
    if (navigation.isFocused()) {
      const saved = await store.act(action, argument);
      allowLeave();
      onDone(saved);
    }
  });
  const submit = (action, onDone) =>
    form.handleSubmit(values =>
      finish.run(action, draftFrom(values, start, practice), onDone),
    );

  const save = submit(saveDraft, () => {
    toast.success('Draft saved');
    navigation.goBack();
  });
  const issue = submit(issueInvoice, ({ id }) =>
    returnOnIssue
      ? navigation.goBack()
      : navigation.replace('Invoice', { invoiceId: id }),
  );
  const discard = useTask(async () => {
    if (await sheets.confirm(DELETE_QUESTION)) {
      await finish.run(discardDraft, start.id, () => navigation.goBack());
    }
  });

  return (
    <Screen
      title={titleOf(invoice)}
      subtitle={fullName(patient)}
      actions={
        invoice.id && (
          <IconButton
            icon="trash-can-outline"
            label="Delete draft"
            onPress={discard.run}
          />
        )
      }
      footer={
        <ButtonPair
          lesser={{
            label: 'Save draft',
            disabled: finish.busy,
            ready,
            onPress: save,
          }}
          main={{
            label:
              isEmpty || totalsProblem(draft)
                ? 'Issue'
                : `Issue for ${money.brief(draft.totalMinor)}`,
            busy: finish.busy,
            ready,
            onPress: isEmpty ? () => setTriedEmpty(true) : issue,
          }}
        />
      }
    >
      {movingMinor > 0 && (
        <Notice
          body={`The ${money.format(movingMinor)} paid on the void invoice moves to this one when you issue it.`}
        />
      )}
      <LineFields
        form={form}
        error={triedEmpty && isEmpty && 'Add a line before issuing'}
      />
      <TotalFields form={form} draft={draft} />
      <PayerFields form={form} />
    </Screen>
  );
}
