import { fullName } from '@footround/domain/records/patient';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, Column, Row } from '../../../components/common/index.js';
import PatientRow from '../../../components/patients/PatientRow.jsx';
import { space } from '../../../styles/theme.js';
import PutOffButton from './PutOffButton.jsx';

/** One patient's `item` of a task: who, a line of `detail`, and what to do about it. */
export default function TaskCard({ task, item, patient, detail, children }) {
  const navigation = useNavigation();
  const name = fullName(patient);
  return (
    <Card flush role="group" aria-label={name}>
      <Row gap="none" style={styles.head}>
        <PatientRow
          patient={patient}
          subtitle={detail}
          subtitleLines={0}
          trailing={null}
          style={styles.patient}
          onPress={() =>
            navigation.navigate('Patient', { patientId: patient.id })
          }
        />
        <PutOffButton task={task} item={item} what={name} />
      </Row>
      {children && <Column style={styles.body}>{children}</Column>}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { paddingRight: space.xs },
  patient: { flex: 1, paddingRight: 0 },
  body: { padding: space.lg, paddingTop: 0 },
});
