import { StyleSheet, View } from 'react-native';
import {
  Icon,
  IconBox,
  Tappable,
  Text,
} from '../../../components/common/index.js';
import MoneyLine from '../../../components/invoices/MoneyLine.jsx';
import { useCramped } from '../../../hooks/useCramped.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { layout, space } from '../../../styles/theme.js';

/** A row for a ListGroup: an `icon`, a `title` with its amount, then a `detail`. */
export default function AmountRow({
  icon,
  tone,
  title,
  amountMinor,
  detail,
  onPress,
  children,
}) {
  const amount = useMoney().format(amountMinor);
  const cramped = useCramped();
  const Frame = onPress ? Tappable : View;
  return (
    <Frame onPress={onPress} style={styles.row}>
      {icon && !cramped && <IconBox icon={icon} tone={tone} />}
      <View style={[layout.fill, styles.centred]}>
        <MoneyLine label={title} amount={amount} variant="strong" />
        {detail ? (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {onPress && (
        <Icon name="chevron-right" color="muted" style={styles.centred} />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  centred: { alignSelf: 'center' },
});
