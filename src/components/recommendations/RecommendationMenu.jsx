import { useAction } from '../../hooks/useAction.js';
import { useSheets } from '../../hooks/useSheets.js';
import { moveRecommendation } from '../../store/recommendations/recommendations.js';
import { Button, ListGroup, ListRow, Sheet } from '../common/index.js';
import RecommendationSheet from './RecommendationSheet.jsx';
import { STATUSES } from './statuses.js';

/** Moves a recommendation to any other status, or opens it for editing. */
export default function RecommendationMenu({ recommendation, close }) {
  const { id, patientId, title, status: current } = recommendation;
  const sheets = useSheets();
  const move = useAction(moveRecommendation);

  async function moveTo(status) {
    const { ok } = await move.run({ id, status });
    if (ok) {
      close();
    }
  }

  function edit() {
    close();
    sheets.open(RecommendationSheet, { patientId, recommendation });
  }

  return (
    <Sheet
      title={title}
      subtitle={STATUSES[current].label}
      footer={
        <Button
          label="Edit"
          aria-label="Edit recommendation"
          icon="pencil-outline"
          variant="secondary"
          onPress={edit}
        />
      }
    >
      <ListGroup>
        {Object.entries(STATUSES)
          .filter(([status]) => status !== current)
          .map(([status, { icon, tone }]) => (
            <ListRow
              key={status}
              icon={icon}
              tone={tone}
              title={`Mark as ${status}`}
              trailing={null}
              onPress={() => moveTo(status)}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
