import { peopleToCall } from '@footround/domain/patients/contacts';
import { StyleSheet } from 'react-native';
import { Button } from '../common/index.js';
import useCallPatient from './useCallPatient.jsx';

/** Rings a `patient` or their carer. It is left out if neither has a number. */
export default function CallButton({ patient, ...button }) {
  const call = useCallPatient();
  return (
    peopleToCall(patient).length > 0 && (
      <Button
        variant="secondary"
        icon="phone-outline"
        label="Call"
        onPress={() => call(patient)}
        style={styles.button}
        {...button}
      />
    )
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
