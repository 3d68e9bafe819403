import { StyleSheet, View } from 'react-native';
import { IconButton, Row, Text } from '../common/index.js';
import { layout, space } from '../../styles/theme.js';

/** A `label` over its `value`. `action` is an IconButton's props. */
export default function Detail({ label, value, action }) {
  return (
    <Row style={styles.row}>
      <View style={layout.fill}>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text selectable color={value ? 'text' : 'muted'}>
          {value || 'Not recorded'}
        </Text>
      </View>
      {value && action ? <IconButton tone="info" {...action} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
