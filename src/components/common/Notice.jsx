import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useCramped } from '../../hooks/useCramped.js';
import { colors, radius, space, tones } from '../../styles/theme.js';
import Button from './Button.jsx';
import Column from './Column.jsx';
import Icon from './Icon.jsx';
import Row from './Row.jsx';
import { useReveal } from './ScrollBody.jsx';
import Text from './Text.jsx';

/**
 * A tinted panel with a `title`, a `body` or both. `action` is a Button's props.
 * One that answers a tap should be `inSight`, and so scroll itself into view.
 */
export default function Notice({
  tone = 'info',
  icon,
  title,
  body,
  action,
  inSight,
  style,
  children,
}) {
  const { ink, tint, icon: usualIcon } = tones[tone];
  const cramped = useCramped();
  const frame = useRef(null);
  const { reveal } = useReveal();
  return (
    <Row
      ref={frame}
      onLayout={inSight ? () => reveal(frame.current) : undefined}
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      align="flex-start"
      style={[styles.panel, { backgroundColor: tint }, style]}
    >
      {!cramped && <Icon name={icon ?? usualIcon} color={ink} />}
      <Column gap="xs" fill>
        {title ? (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        ) : null}
        {body ? <Text>{body}</Text> : null}
        {children}
        {action && (
          <Button variant="quiet" compact style={styles.action} {...action} />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 14, borderRadius: radius.card },
  action: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: space.xs,
    backgroundColor: colors.card,
  },
});
