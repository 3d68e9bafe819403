import { StyleSheet } from 'react-native';
import { layout, space } from '../../styles/theme.js';
import Row from './Row.jsx';
import Text from './Text.jsx';

/** A capital label over a run of cards, with an optional `action` element. */
export default function SectionTitle({ title, action }) {
  return (
    <Row style={styles.row}>
      <Text
        role="heading"
        variant="overline"
        color="secondary"
        style={layout.fill}
      >
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.sm, paddingLeft: space.xs },
});
