import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Loaded,
  Screen,
  Text,
} from '../../components/common/index.js';
import { useMoney } from '../../hooks/useMoney.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSheets } from '../../hooks/useSheets.js';
import { treatments } from '../../store/practice/treatments.js';
import { formatDuration } from '../../utils/dates.js';
import { dotted } from '../../utils/words.js';
import TreatmentSheet from './components/TreatmentSheet.jsx';

export default function CatalogueScreen() {
  const sheets = useSheets();
  const money = useMoney();
  const catalogue = useQuery(treatments, { withArchived: true });

  const toRow = treatment => (
    <ListRow
      key={treatment.id}
      aria-label={`${treatment.name}, ${money.format(treatment.priceMinor)}`}
      title={treatment.name}
      subtitle={dotted(
        treatment.code,
        treatment.durationMin && formatDuration(treatment.durationMin),
      )}
      trailing={
        <Text variant="strong" color={treatment.archived ? 'muted' : 'primary'}>
          {money.format(treatment.priceMinor)}
        </Text>
      }
      onPress={() => sheets.open(TreatmentSheet, { treatment })}
    />
  );

  return (
    <Screen
      title="Treatment catalogue"
      footer={
        <Button
          label="Add a treatment"
          icon="plus"
          onPress={() => sheets.open(TreatmentSheet)}
        />
      }
    >
      <Loaded query={catalogue} height={64}>
        {all =>
          all.length ? (
            <>
              <ListGroup>
                {all.filter(each => !each.archived).map(toRow)}
              </ListGroup>
              <ListGroup title="Archived">
                {all.filter(each => each.archived).map(toRow)}
              </ListGroup>
            </>
          ) : (
            <EmptyState
              icon="clipboard-list-outline"
              title="No treatments yet"
              hint="Add what you offer. Tick a treatment in a note and it goes on the invoice, at its price."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
