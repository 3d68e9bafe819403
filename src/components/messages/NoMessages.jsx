import { EmptyState } from '../common/index.js';

export default function NoMessages({ patient }) {
  return (
    <EmptyState
      icon="message-text-outline"
      title="Nothing sent yet"
      hint={`The reminders, advice and invoices that you send ${patient.firstName} are kept here.`}
    />
  );
}
