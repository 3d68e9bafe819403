import {
  TEMPLATE_KINDS,
  TEMPLATES,
} from '@footround/domain/messages/templates';
import {
  Chip,
  ListGroup,
  ListRow,
  Loaded,
  Screen,
  Text,
} from '../../components/common/index.js';
import { useQuery } from '../../hooks/useQuery.js';
import { wordings } from '../../store/messages/templates.js';

const GROUPS = [
  { title: 'Visits', about: ['appointment'] },
  { title: 'Care', about: ['patient', 'recommendation'] },
  { title: 'Money', about: ['invoice'] },
];

const ICONS = {
  confirmation: 'calendar-check-outline',
  reminder: 'bell-outline',
  runningLate: 'clock-alert-outline',
  dueBack: 'calendar-refresh-outline',
  recommendation: 'lightbulb-on-outline',
  invoice: 'file-document-outline',
  overdue: 'cash-clock',
  receipt: 'receipt-text-check-outline',
};

export default function TemplatesScreen({ navigation }) {
  const query = useQuery(wordings);

  const row = kind => (
    <ListRow
      key={kind}
      icon={ICONS[kind]}
      title={
        // Any larger, and "Recommendation" breaks on a small phone.
        <Text variant="strong" maxFontSizeMultiplier={1.6}>
          {TEMPLATES[kind].label}
        </Text>
      }
      subtitle={query.data[kind]}
      subtitleLines={2}
      trailing={
        query.data[kind] === TEMPLATES[kind].body ? undefined : (
          <Chip label="Edited" tone="info" />
        )
      }
      onPress={() => navigation.navigate('MessageTemplate', { kind })}
    />
  );

  return (
    <Screen title="Message templates">
      <Loaded query={query}>
        {() =>
          GROUPS.map(({ title, about }) => (
            <ListGroup key={title} title={title}>
              {TEMPLATE_KINDS.filter(kind =>
                about.includes(TEMPLATES[kind].about),
              ).map(row)}
            </ListGroup>
          ))
        }
      </Loaded>
    </Screen>
  );
}
