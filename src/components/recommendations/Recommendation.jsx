import { isOpen } from '@footround/domain/recommendations/status';
import { frequencyWords } from '@footround/domain/recommendations/wording';
import { StyleSheet } from 'react-native';
import { useSheets } from '../../hooks/useSheets.js';
import { useTask } from '../../hooks/useTask.js';
import { layout, space } from '../../styles/theme.js';
import { formatDate } from '../../utils/dates.js';
import { dotted } from '../../utils/words.js';
import { Chip, Column, IconButton, Row, Text } from '../common/index.js';
import RecommendationActions from './RecommendationActions.jsx';
import RecommendationMenu from './RecommendationMenu.jsx';
import { STATUSES } from './statuses.js';

/** One recommendation with its actions, for a card. `brief` shortens the advice. */
export default function Recommendation({ recommendation, brief }) {
  const { title, site, frequencyWeeks, advice, product } = recommendation;
  const { status, createdAt, sharedAt } = recommendation;
  const sheets = useSheets();
  const menu = useTask(() =>
    sheets.open(RecommendationMenu, { recommendation }),
  );
  const detail = dotted(site, frequencyWords(frequencyWeeks));

  return (
    <Column gap="sm">
      <Row gap="xs" align="flex-start">
        <Column gap="xs" fill>
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="label" color="secondary">
              {detail}
            </Text>
          ) : null}
        </Column>
        <IconButton
          icon="dots-vertical"
          label={`More for ${title}`}
          color="secondary"
          style={styles.menu}
          onPress={menu.run}
        />
      </Row>
      {advice ? (
        <Text numberOfLines={brief ? 2 : undefined}>{advice}</Text>
      ) : null}
      {product ? <Text>Product: {product}</Text> : null}
      <Row gap="sm" wrap>
        <Chip label={STATUSES[status].label} tone={STATUSES[status].tone} />
        <Text variant="small" color="muted" style={layout.shrink}>
          {dotted(
            createdAt && formatDate(createdAt),
            sharedAt ? `Shared ${formatDate(sharedAt)}` : 'Not shared',
          )}
        </Text>
      </Row>
      {isOpen(recommendation) && (
        <RecommendationActions recommendation={recommendation} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  menu: { marginVertical: -space.md, marginRight: -space.md },
});
