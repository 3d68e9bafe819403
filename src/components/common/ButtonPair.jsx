import { StyleSheet } from 'react-native';
import Button from './Button.jsx';
import Row from './Row.jsx';

/** A footer's `lesser` and `main` Button props, side by side, or stacked in large text. */
export default function ButtonPair({ lesser, main }) {
  return (
    <Row gap="sm" align="stretch" wrap>
      <Button variant="secondary" style={styles.lesser} {...lesser} />
      <Button style={styles.main} {...main} />
    </Row>
  );
}

const styles = StyleSheet.create({
  lesser: { flexGrow: 1 },
  main: { flexGrow: 4, flexShrink: 1 },
});
