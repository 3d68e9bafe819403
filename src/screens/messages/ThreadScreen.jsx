import { fullName } from '@footround/domain/records/patient';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  EmptyState,
  IconButton,
  Loaded,
  Screen,
} from '../../components/common/index.js';
import Composer from '../../components/messages/Composer.jsx';
import ConsentNotice from '../../components/messages/ConsentNotice.jsx';
import LogEntry from '../../components/messages/LogEntry.jsx';
import NoMessages from '../../components/messages/NoMessages.jsx';
import { useToday } from '../../hooks/useNow.js';
import { useQuery } from '../../hooks/useQuery.js';
import { thread } from '../../store/messages/threads.js';
import { space } from '../../styles/theme.js';

const PAGE = 20;

function Messages({ patient, messages, onEndReached }) {
  const today = useToday();
  if (!patient) {
    return (
      <EmptyState
        icon="account-off-outline"
        title="Patient not found"
        hint="Their record is no longer on this phone."
      />
    );
  }
  const notice = <ConsentNotice patientId={patient.id} />;
  if (!messages.length) {
    return (
      <>
        {notice}
        <NoMessages patient={patient} />
      </>
    );
  }
  return (
    <FlatList
      inverted
      data={messages}
      renderItem={({ item, index }) => (
        <LogEntry
          message={item}
          above={messages[index + 1]}
          patientName={fullName(patient)}
          today={today}
        />
      )}
      ListHeaderComponent={notice}
      onEndReached={onEndReached}
      contentContainerStyle={styles.list}
    />
  );
}

export default function ThreadScreen({ navigation, route }) {
  const { patientId } = route.params;
  const [limit, setLimit] = useState(PAGE);
  const query = useQuery(thread, { patientId, limit }, { keepPrevious: true });
  const { patient, messages, more } = query.data ?? {};

  return (
    <Screen
      title={patient ? fullName(patient) : 'Messages'}
      subtitle="Replies don’t show here"
      scroll={!messages?.length}
      actions={
        patient && (
          <IconButton
            icon="account-outline"
            label="Open profile"
            onPress={() =>
              navigation.navigate('Patient', { patientId }, { pop: true })
            }
          />
        )
      }
      footer={patient && <Composer patient={patient} />}
    >
      <Loaded query={query}>
        {() => (
          <Messages
            patient={patient}
            messages={messages}
            onEndReached={() => more && setLimit(messages.length + PAGE)}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, gap: space.md },
});
