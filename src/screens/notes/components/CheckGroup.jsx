import { NOT_ASSESSED } from '@footround/domain/notes/words';
import { StyleSheet } from 'react-native';
import { Chip, Column, Row, Text } from '../../../components/common/index.js';
import { layout, space } from '../../../styles/theme.js';

/** One check under its title, which says so while it is `unassessed`. */
export default function CheckGroup({ check, unassessed, children }) {
  return (
    <Column gap="xs" style={styles.group}>
      <Row gap="xs" spread wrap>
        <Text role="heading" variant="heading" style={layout.shrink}>
          {check.longTitle ?? check.title}
        </Text>
        {unassessed && <Chip label={NOT_ASSESSED} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ group: { paddingVertical: space.xs } });
