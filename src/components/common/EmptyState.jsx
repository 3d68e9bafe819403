import { StyleSheet } from 'react-native';
import { useCramped } from '../../hooks/useCramped.js';
import { space } from '../../styles/theme.js';
import Button from './Button.jsx';
import Column from './Column.jsx';
import IconBox from './IconBox.jsx';
import Text from './Text.jsx';

/** An `icon`, `title` and `hint` where there is nothing. `action` is a Button's props. */
export default function EmptyState({
  icon,
  tone,
  title,
  hint,
  action,
  children,
}) {
  const cramped = useCramped();
  return (
    <Column align="center" style={[styles.frame, !cramped && styles.roomy]}>
      {!cramped && <IconBox icon={icon} tone={tone} size={72} round />}
      <Text role="heading" variant={cramped ? 'strong' : 'title'} center>
        {title}
      </Text>
      {hint ? (
        <Text color="secondary" center>
          {hint}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center', padding: space.sm },
  roomy: { padding: space.xl },
  action: { minWidth: 152, maxWidth: '100%', marginTop: space.sm },
});
