import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime.js';
import { openDraftSession } from '../../store/notes/draftSession.js';

const AUTOSAVE_MS = 10_000;

/** Opens a visit's draft and keeps it saved. The result is shaped as a query's. */
export function useDraftSession({ id, patientId }) {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const [tries, setTries] = useState(0);
  const [{ data: session, error }, setOpened] = useState({});

  useEffect(() => {
    const opening = openDraftSession(runtime, { id, patientId }).then(
      data => ({ data }),
      failure => ({ error: failure }),
    );
    opening.then(setOpened);
    return () => {
      opening.then(({ data }) => data?.close());
    };
  }, [runtime, id, patientId, tries]);

  useEffect(() => {
    if (session) {
      const timer = setInterval(session.autosave, AUTOSAVE_MS);
      const stopWatchingScreen = navigation.addListener('blur', session.queue);
      const appWatch = AppState.addEventListener('change', session.queue);
      return () => {
        clearInterval(timer);
        stopWatchingScreen();
        appWatch.remove();
      };
    }
  }, [session, navigation]);

  return { data: session, error, retry: () => setTries(tries + 1) };
}
