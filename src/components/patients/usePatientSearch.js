import { useState } from 'react';
import { useQuery } from '../../hooks/useQuery.js';
import {
  PATIENTS_PER_PAGE,
  searchPatients,
} from '../../store/patients/search.js';

/** Search as you type: the `text`, its `query`, and `showMore` for a list's end. */
export function usePatientSearch() {
  const [asked, setAsked] = useState({ text: '', limit: PATIENTS_PER_PAGE });
  const query = useQuery(searchPatients, asked, { keepPrevious: true });
  return {
    text: asked.text,
    setText: text => setAsked({ text, limit: PATIENTS_PER_PAGE }),
    query,
    showMore() {
      const { text, patients, more } = query.data;
      if (more && text === asked.text) {
        setAsked({ text, limit: patients.length + PATIENTS_PER_PAGE });
      }
    },
  };
}
