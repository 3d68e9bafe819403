import { fullName } from '@footround/domain/records/patient';
import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../hooks/useNow.js';
import { useQuery } from '../../hooks/useQuery.js';
import { thread } from '../../store/messages/threads.js';
import { Button, Column, Loaded } from '../common/index.js';
import Composer from './Composer.jsx';
import ConsentNotice from './ConsentNotice.jsx';
import LogEntry from './LogEntry.jsx';
import NoMessages from './NoMessages.jsx';

const LATEST = 5;

/** The profile's Messages tab: the latest few, newest first. */
export default function PatientMessages({ patientId }) {
  const navigation = useNavigation();
  const today = useToday();
  const query = useQuery(thread, { patientId, limit: LATEST });
  return (
    <Loaded query={query}>
      {({ patient, messages, more }) =>
        patient && (
          <Column>
            <Composer patient={patient} />
            <ConsentNotice patientId={patientId} />
            {messages.length === 0 && <NoMessages patient={patient} />}
            {messages.map((message, index) => (
              <LogEntry
                key={message.id}
                message={message}
                above={messages[index - 1]}
                patientName={fullName(patient)}
                today={today}
              />
            ))}
            {more && (
              <Button
                label="See the whole thread"
                variant="quiet"
                onPress={() => navigation.navigate('Thread', { patientId })}
              />
            )}
          </Column>
        )
      }
    </Loaded>
  );
}
