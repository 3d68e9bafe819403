import { fullName } from '@footround/domain/records/patient';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/common/index.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { useRuntime } from '../../../hooks/useRuntime.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useTask } from '../../../hooks/useTask.js';
import { useToast } from '../../../hooks/useToast.js';
import { patientBalance } from '../../../store/invoices/balances.js';
import {
  deletePatient,
  visitsAhead,
} from '../../../store/patients/patients.js';
import { space } from '../../../styles/theme.js';
import { countOf } from '../../../utils/words.js';

export default function DeleteButton({ patient }) {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const sheets = useSheets();
  const toast = useToast();
  const money = useMoney();
  const name = fullName(patient);

  async function explainRefusal({ unpaidCount, outstandingMinor }) {
    const wantsInvoices = await sheets.confirm({
      title: 'Can’t delete this patient yet',
      body: `${name} has ${countOf(unpaidCount, 'unpaid invoice')}, with ${money.format(outstandingMinor)} outstanding. Record the payment or void ${unpaidCount > 1 ? 'them' : 'it'} first.`,
      confirmLabel: 'See invoices',
      cancelLabel: 'Not now',
    });
    if (wantsInvoices) {
      navigation.setParams({ tab: 'invoices' });
    }
  }

  async function confirmAndDelete() {
    const { length } = await runtime.store.read(visitsAhead, patient.id);
    const visits = length
      ? `, and ${countOf(length, 'booked visit')} will be cancelled`
      : '';
    const sure = await sheets.confirm({
      title: `Delete ${name}?`,
      body: `They will leave your lists${visits}. Any notes and invoices are kept for as long as the law asks, then erased.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep patient',
      danger: true,
    });
    if (sure) {
      await runtime.store.act(deletePatient, patient.id);
      toast.success('Patient deleted');
      navigation.goBack();
    }
  }

  const remove = useTask(async () => {
    const balance = await runtime.store.read(patientBalance, patient.id);
    return balance.unpaidCount ? explainRefusal(balance) : confirmAndDelete();
  });

  return (
    <Button
      label="Delete patient"
      icon="trash-can-outline"
      variant="danger"
      onPress={remove.run}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginTop: space.lg } });
