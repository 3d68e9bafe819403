import { memo } from 'react';
import VisitCard from '../../../components/appointments/VisitCard.jsx';
import {
  Card,
  EmptyState,
  SectionTitle,
} from '../../../components/common/index.js';

/** The day's `visits`. The `next` one has its button in the StartBar. */
function Visits({ visits, next, onBook }) {
  if (!visits.length) {
    return (
      <Card flush>
        <EmptyState
          icon="calendar-blank-outline"
          title="No visits today"
          action={{ label: 'Book', onPress: onBook }}
        />
      </Card>
    );
  }
  return (
    <>
      <SectionTitle title="Today’s visits" />
      {visits.map(visit => (
        <VisitCard
          key={visit.id}
          visit={visit}
          startable={visit !== next && visit.status === 'in_progress'}
        />
      ))}
    </>
  );
}

export default memo(Visits);
