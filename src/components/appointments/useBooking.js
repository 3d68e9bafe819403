import { useSheets } from '../../hooks/useSheets.js';
import { useTask } from '../../hooks/useTask.js';
import BookingSheet from './BookingSheet.jsx';

/** `openBooking(props)` shows the BookingSheet, once however often it is tapped. */
export function useBooking() {
  const sheets = useSheets();
  return useTask(props => sheets.open(BookingSheet, props)).run;
}
