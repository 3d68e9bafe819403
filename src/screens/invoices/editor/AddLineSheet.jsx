import { lineFor } from '@footround/domain/invoices/drafting';
import {
  Button,
  EmptyState,
  ListGroup,
  Loaded,
  Sheet,
} from '../../../components/common/index.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { treatments } from '../../../store/practice/treatments.js';
import AmountRow from '../components/AmountRow.jsx';

const BLANK_LINE = { description: '', qty: 1, unitMinor: null };

/** Resolves to a line for a treatment, or to a blank one to type. */
export default function AddLineSheet({ close }) {
  return (
    <Sheet
      title="Add a line"
      footer={
        <Button
          label="Something else"
          icon="pencil-outline"
          variant="secondary"
          onPress={() => close(BLANK_LINE)}
        />
      }
    >
      <Loaded query={useQuery(treatments)}>
        {catalogue =>
          catalogue.length ? (
            <ListGroup>
              {catalogue.map(treatment => (
                <AmountRow
                  key={treatment.id}
                  title={treatment.name}
                  amountMinor={treatment.priceMinor}
                  onPress={() => close(lineFor(treatment))}
                />
              ))}
            </ListGroup>
          ) : (
            <EmptyState
              icon="clipboard-list-outline"
              title="Your catalogue is empty"
              hint="Add your treatments in Settings to pick them here."
            />
          )
        }
      </Loaded>
    </Sheet>
  );
}
