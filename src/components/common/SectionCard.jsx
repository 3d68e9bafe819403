import { useCramped } from '../../hooks/useCramped.js';
import { layout } from '../../styles/theme.js';
import Card from './Card.jsx';
import IconBox from './IconBox.jsx';
import Row from './Row.jsx';
import Text from './Text.jsx';

/** A card under a `title`, with an optional `icon`, `hint` and `action` element. */
export default function SectionCard({
  title,
  hint,
  icon,
  tone,
  action,
  children,
  ...props
}) {
  const cramped = useCramped();
  return (
    <Card {...props}>
      <Row>
        {icon && !cramped && <IconBox icon={icon} tone={tone} size={34} />}
        <Text role="heading" variant="heading" style={layout.fill}>
          {title}
        </Text>
        {action}
      </Row>
      {hint ? (
        <Text variant="small" color="secondary">
          {hint}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}
