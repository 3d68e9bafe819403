import { alertsOf } from '@footround/domain/patients/alerts';
import { ageOn } from '@footround/domain/patients/birthDate';
import { formatPhone } from '@footround/domain/patients/phones';
import { fold } from '@footround/domain/patients/search';
import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Icon, Row, Text } from '../../../components/common/index.js';
import PatientRow from '../../../components/patients/PatientRow.jsx';
import { useToday } from '../../../hooks/useNow.js';
import { colors, layout, space } from '../../../styles/theme.js';
import { dotted, unbroken } from '../../../utils/words.js';

const initialOf = patient =>
  patient && fold(patient.lastName).charAt(0).toUpperCase();

const phoneLine = ({ phone, carerPhone }) =>
  phone
    ? unbroken(formatPhone(phone))
    : carerPhone && `Carer ${unbroken(formatPhone(carerPhone))}`;

const Entry = memo(({ patient, letter, today, onOpen }) => (
  <View>
    {letter ? (
      <Text
        role="heading"
        variant="overline"
        color="secondary"
        style={styles.letter}
      >
        {letter}
      </Text>
    ) : null}
    <PatientRow
      patient={patient}
      onPress={() => onOpen(patient.id)}
      style={styles.row}
    >
      <Text variant="small" color="secondary">
        {dotted(`Aged ${ageOn(patient.dob, today)}`, phoneLine(patient))}
      </Text>
      {patient.alerts.length > 0 && (
        <Row gap="xs" style={styles.alerts}>
          <Icon name="alert" size={14} color="warning" />
          <Text variant="caption" color="warning" style={layout.shrink}>
            {alertsOf(patient)
              .map(({ label }) => label)
              .join(', ')}
          </Text>
        </Row>
      )}
    </PatientRow>
  </View>
));

/** What a search `found`. With no text it is everyone, under their initials. */
export default function PatientList({ found, onOpen, ...list }) {
  const today = useToday();
  const { patients, text } = found;

  function letterAt(index) {
    const letter = initialOf(patients[index]);
    return letter !== initialOf(patients[index - 1]) && letter;
  }

  return (
    <FlatList
      data={patients}
      keyExtractor={patient => patient.id}
      renderItem={({ item, index }) => (
        <Entry
          patient={item}
          letter={!text && letterAt(index)}
          today={today}
          onOpen={onOpen}
        />
      )}
      contentContainerStyle={styles.list}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: layout.list.paddingBottom },
  letter: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  row: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  alerts: { marginTop: space.xs },
});
