import { HEADINGS } from '@footround/domain/patientFile/columns';
import { Card, Chip, Row, Text } from '../../../components/common/index.js';
import { layout } from '../../../styles/theme.js';

/** A column of the file, and what it was read as. */
export default function ColumnCard({ column: { header, field } }) {
  return (
    <Card>
      <Row wrap spread gap="sm">
        <Text variant="strong" numberOfLines={3} style={layout.shrink}>
          {header || 'No heading'}
        </Text>
        <Chip
          label={field ? HEADINGS[field] : 'Left out'}
          tone={field ? 'good' : 'neutral'}
        />
      </Row>
    </Card>
  );
}
