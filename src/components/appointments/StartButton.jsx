import { useNavigation } from '@react-navigation/native';
import { Button } from '../common/index.js';
import { useStartVisit } from './useStartVisit.js';

/** Starts a booked `visit`, or goes back to the note of one in progress. */
export default function StartButton({ visit, ...button }) {
  const navigation = useNavigation();
  const start = useStartVisit();
  return visit.status === 'in_progress' ? (
    <Button
      label="Continue note"
      icon="note-edit-outline"
      onPress={() => navigation.navigate('Note', { appointmentId: visit.id })}
      {...button}
    />
  ) : (
    <Button
      label="Start visit"
      icon="play"
      onPress={() => start.run(visit)}
      {...button}
    />
  );
}
