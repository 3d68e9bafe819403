import {
  EmptyState,
  FeatureCard,
  Screen,
  Text,
} from '../../components/common/index.js';
import { useToday } from '../../hooks/useNow.js';
import { usePractice } from '../../hooks/useSession.js';
import { formatLongDay } from '../../utils/dates.js';

export default function TodayScreen() {
  const { displayName, practiceName } = usePractice();
  const today = useToday();
  return (
    <Screen title="Today" subtitle={practiceName}>
      <FeatureCard>
        <Text variant="overline" color="onPrimarySoft">
          {formatLongDay(today)}
        </Text>
        <Text variant="title" color="onPrimary">
          Hello, {displayName}
        </Text>
      </FeatureCard>
      <EmptyState icon="calendar-blank-outline" title="No visits today" />
    </Screen>
  );
}
