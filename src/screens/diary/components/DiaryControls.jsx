import { addDays } from '@footround/domain/days';
import { StyleSheet } from 'react-native';
import {
  Button,
  IconButton,
  Row,
  Tabs,
} from '../../../components/common/index.js';
import { useToday } from '../../../hooks/useNow.js';
import { space } from '../../../styles/theme.js';
import { VIEWS } from './views.js';

const OPTIONS = Object.entries(VIEWS).map(([value, { label }]) => ({
  value,
  label,
}));

export default function DiaryControls({ day, viewName, onView, onShow }) {
  const today = useToday();
  return (
    <Row gap="xs" wrap style={styles.controls}>
      <Tabs
        options={OPTIONS}
        value={viewName}
        onChange={onView}
        style={styles.views}
      />
      <Row spread style={styles.turns}>
        <IconButton
          icon="chevron-left"
          label="Previous week"
          onPress={() => onShow(addDays(day, -7))}
        />
        <Button
          variant="quiet"
          compact
          label="Today"
          aria-label="Go to today"
          onPress={() => onShow(today)}
          style={styles.today}
        />
        <IconButton
          icon="chevron-right"
          label="Next week"
          onPress={() => onShow(addDays(day, 7))}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { marginRight: -space.md },
  views: { flexGrow: 1, marginRight: space.sm },
  turns: { flexGrow: 1, gap: 0 },
  today: { paddingHorizontal: space.xs },
});
