import { useRef, useState } from 'react';
import { useQuery } from '../../hooks/useQuery.js';
import {
  PATIENTS_PER_PAGE,
  searchPatients,
} from '../../store/patients/search.js';

/** Search as you type: the `text`, its `query`, and `listProps` that page a FlatList. */
export function usePatientSearch() {
  const list = useRef(null);
  const [asked, setAsked] = useState({ text: '', limit: PATIENTS_PER_PAGE });
  const query = useQuery(searchPatients, asked, { keepPrevious: true });

  function setText(text) {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setAsked({ text, limit: PATIENTS_PER_PAGE });
  }

  function showMore() {
    const { text, patients, more } = query.data;
    if (more && text === asked.text) {
      setAsked({ text, limit: patients.length + PATIENTS_PER_PAGE });
    }
  }

  return {
    text: asked.text,
    setText,
    query,
    listProps: {
      ref: list,
      onEndReached: showMore,
      onEndReachedThreshold: 1,
      // Few rows are drawn, so that a keystroke redraws few.
      windowSize: 5,
      keyboardShouldPersistTaps: 'handled',
    },
  };
}
