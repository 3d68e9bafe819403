import { useState } from 'react';
import { FlatList } from 'react-native';
import {
  EmptyState,
  FloatingButton,
  Loaded,
  Screen,
  SearchField,
} from '../../components/common/index.js';
import PatientPicker from '../../components/patients/PatientPicker.jsx';
import { useToday } from '../../hooks/useNow.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useTask } from '../../hooks/useTask.js';
import { threads } from '../../store/messages/threads.js';
import { layout } from '../../styles/theme.js';
import ThreadRow from './components/ThreadRow.jsx';

const PAGE = 20;

export default function MessagesScreen({ navigation }) {
  const sheets = useSheets();
  const today = useToday();
  const [asked, setAsked] = useState({ text: '', limit: PAGE });
  const query = useQuery(threads, asked, { keepPrevious: true });

  const hasNone = !query.data?.searched && query.data?.threads.length === 0;

  const openThread = patientId => navigation.navigate('Thread', { patientId });

  const startThread = useTask(async () => {
    const patient = await sheets.open(PatientPicker, {
      title: 'Who is it for?',
      suggest: false,
    });
    if (patient) {
      openThread(patient.id);
    }
  });
  const newMessage = { label: 'New message', onPress: startThread.run };

  const empty = searched =>
    searched ? (
      <EmptyState
        icon="account-search-outline"
        title="Nobody found"
        hint="Try a name, a postcode or a phone number."
      />
    ) : (
      <EmptyState
        icon="message-text-outline"
        title="No messages yet"
        hint="Each reminder, recommendation and invoice that you send is kept here, by patient."
        action={{ ...newMessage, icon: 'pencil-outline' }}
      />
    );

  return (
    <Screen
      title="Messages"
      scroll={false}
      pinned={
        !hasNone && (
          <SearchField
            label="Find a patient"
            value={asked.text}
            onChange={text => setAsked({ text, limit: PAGE })}
          />
        )
      }
      floating={
        query.data?.threads.length > 0 && (
          <FloatingButton icon="pencil" {...newMessage} />
        )
      }
    >
      <Loaded query={query} style={layout.list}>
        {found => (
          <FlatList
            data={found.threads}
            keyExtractor={thread => thread.patientId}
            renderItem={({ item }) => (
              <ThreadRow
                thread={item}
                today={today}
                onPress={() => openThread(item.patientId)}
              />
            )}
            onEndReached={() => {
              if (found.more) {
                setAsked({ ...asked, limit: found.threads.length + PAGE });
              }
            }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={layout.list}
            ListEmptyComponent={empty(found.searched)}
          />
        )}
      </Loaded>
    </Screen>
  );
}
