import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  FloatingButton,
  Loaded,
  Screen,
  ScrollBody,
  SearchField,
} from '../../components/common/index.js';
import { usePatientSearch } from '../../components/patients/usePatientSearch.js';
import { useQuery } from '../../hooks/useQuery.js';
import {
  hasDeletedPatients,
  patientCount,
} from '../../store/patients/patients.js';
import { space } from '../../styles/theme.js';
import { countOf } from '../../utils/words.js';
import DeletedMatches from './components/DeletedMatches.jsx';
import PatientList from './components/PatientList.jsx';

const NO_PATIENTS = {
  icon: 'account-group-outline',
  title: 'Add your first patient',
  hint: 'A name, a date of birth and an address are enough to book a visit.',
};

const NO_MATCH = {
  icon: 'account-search-outline',
  title: 'No current patient found',
  hint: 'Try the start of a name, a postcode or a phone number.',
};

export default function PatientsScreen({ navigation }) {
  const search = usePatientSearch();
  const count = useQuery(patientCount).data;
  const hasDeleted = useQuery(hasDeletedPatients, undefined, {
    skip: count !== 0,
  }).data;
  const open = useCallback(
    patientId => navigation.navigate('Patient', { patientId }),
    [navigation],
  );
  const add = searched => navigation.navigate('PatientForm', { searched });

  return (
    <Screen
      title="Patients"
      subtitle={count ? countOf(count, 'patient') : null}
      scroll={false}
      pinned={
        (count !== 0 || hasDeleted) && (
          <SearchField
            label="Name, postcode or phone"
            value={search.text}
            onChange={search.setText}
          />
        )
      }
      floating={
        search.query.data?.patients.length > 0 && (
          <FloatingButton label="Add patient" onPress={add} />
        )
      }
    >
      <Loaded query={search.query} count={6} height={64} style={styles.loading}>
        {found =>
          found.patients.length ? (
            <PatientList found={found} onOpen={open} {...search.listProps} />
          ) : (
            <ScrollBody>
              <DeletedMatches text={found.text} onOpen={open} />
              <EmptyState
                {...(found.text ? NO_MATCH : NO_PATIENTS)}
                action={{
                  label: 'Add patient',
                  icon: 'plus',
                  onPress: () => add(found.text),
                }}
              />
            </ScrollBody>
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ loading: { padding: space.lg } });
