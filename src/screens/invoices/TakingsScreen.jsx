import {
  addPeriods,
  lastDayOf,
  periodOf,
} from '@footround/domain/invoices/periods';
import { useState } from 'react';
import {
  IconButton,
  Loaded,
  Row,
  Screen,
  Tabs,
  Text,
} from '../../components/common/index.js';
import { useToday } from '../../hooks/useNow.js';
import { useQuery } from '../../hooks/useQuery.js';
import { takings } from '../../store/invoices/takings.js';
import { layout } from '../../styles/theme.js';
import { periodName, SPANS } from './takings/periodNames.js';
import TakingsReport from './takings/TakingsReport.jsx';

/** Opens on this month, or on the `span` that holds a `day`. */
export default function TakingsScreen({ navigation, route }) {
  const today = useToday();
  const [span, setSpan] = useState(route.params?.span ?? 'month');
  const [day, setDay] = useState(route.params?.day ?? today);
  const period = periodOf(span, day);
  const name = periodName(span, period, today);
  const query = useQuery(takings, { span, period });
  const unit = SPANS.find(each => each.value === span).label.toLowerCase();

  function step(count) {
    const last = lastDayOf(span, addPeriods(span, period, count));
    setDay(last < today ? last : today);
  }

  return (
    <Screen
      title="Takings"
      pinned={<Tabs options={SPANS} value={span} onChange={setSpan} />}
      footer={
        <Row>
          <IconButton
            icon="chevron-left"
            tone="info"
            label={`Previous ${unit}`}
            onPress={() => step(-1)}
          />
          <Text
            variant="heading"
            center
            aria-live="polite"
            maxFontSizeMultiplier={1.4}
            style={layout.fill}
          >
            {name}
          </Text>
          <IconButton
            icon="chevron-right"
            tone="info"
            label={`Next ${unit}`}
            disabled={period >= periodOf(span, today)}
            onPress={() => step(1)}
          />
        </Row>
      }
    >
      <Loaded query={query}>
        {report => (
          <TakingsReport
            name={name}
            report={report}
            onOpen={part => navigation.push('Takings', part)}
          />
        )}
      </Loaded>
    </Screen>
  );
}
