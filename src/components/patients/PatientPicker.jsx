import { FlatList, StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useNow.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useTask } from '../../hooks/useTask.js';
import { likelyPatients } from '../../store/patients/likely.js';
import { space } from '../../styles/theme.js';
import { formatDay } from '../../utils/dates.js';
import {
  Button,
  EmptyState,
  Loaded,
  SearchField,
  SectionTitle,
  Sheet,
  Text,
} from '../common/index.js';
import NewPatientSheet from './NewPatientSheet.jsx';
import PatientRow from './PatientRow.jsx';
import { usePatientSearch } from './usePatientSearch.js';

const REASONS = {
  new: () => 'No visits yet',
  due: day => `Due back ${formatDay(day)}`,
  cancelled: day => `Cancelled ${formatDay(day)}`,
  no_show: day => `No-show ${formatDay(day)}`,
};

const NONE_SUGGESTED = { data: [] };

const headed = (heading, rows) =>
  rows.map((row, index) => (index ? row : { ...row, heading }));

function rowsOf({ text, patients }, likely) {
  const found = patients.map(patient => ({ patient }));
  if (text || !likely.length) {
    return found;
  }
  const suggested = new Set(likely.map(({ patient }) => patient.id));
  const others = found.filter(({ patient }) => !suggested.has(patient.id));
  return [...headed('Suggested', likely), ...headed('Everyone else', others)];
}

function Choice({ heading, patient, reason, day, onPick }) {
  return (
    <>
      {heading && (
        <View style={styles.gutters}>
          <SectionTitle title={heading} />
        </View>
      )}
      <PatientRow patient={patient} onPress={() => onPick(patient)}>
        {reason && (
          <Text variant="caption" color="primary">
            {REASONS[reason](day)}
          </Text>
        )}
      </PatientRow>
    </>
  );
}

/**
 * Picks or creates a patient, over whatever opened it:
 * `const patient = await sheets.open(PatientPicker, { day })`. Those likeliest to
 * be booked on `day` (today if left out) come first, unless `suggest` is false.
 */
export default function PatientPicker({
  title = 'Choose a patient',
  subtitle,
  day,
  suggest = true,
  close,
}) {
  const sheets = useSheets();
  const today = useToday();
  const search = usePatientSearch();
  const likely = useQuery(likelyPatients, day ?? today, { skip: !suggest });

  const create = useTask(async () => {
    const patient = await sheets.open(NewPatientSheet, { typed: search.text });
    if (patient) {
      close(patient);
    }
  });

  const list = (found, suggested) => (
    <FlatList
      data={rowsOf(found, suggested)}
      keyExtractor={row => row.patient.id}
      renderItem={({ item }) => <Choice {...item} onPick={close} />}
      {...search.listProps}
      ListEmptyComponent={
        <EmptyState
          icon="account-search-outline"
          title={found.text ? 'Nobody found' : 'No patients yet'}
          hint="Add them as a new patient."
        />
      }
    />
  );

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      scroll={false}
      pinned={
        <SearchField
          label="Name, postcode or phone"
          value={search.text}
          onChange={search.setText}
        />
      }
      footer={
        <Button
          label="New patient"
          icon="account-plus-outline"
          variant="secondary"
          onPress={create.run}
        />
      }
    >
      <Loaded query={search.query} style={styles.gutters}>
        {found => (
          <Loaded
            query={suggest ? likely : NONE_SUGGESTED}
            style={styles.gutters}
          >
            {suggested => list(found, suggested)}
          </Loaded>
        )}
      </Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({ gutters: { paddingHorizontal: space.lg } });
