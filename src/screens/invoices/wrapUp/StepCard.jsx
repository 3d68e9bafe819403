import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Chip,
  IconBox,
  Row,
  Text,
} from '../../../components/common/index.js';
import { colors, layout, space } from '../../../styles/theme.js';

/** One step of the wrap-up: a `status` chip's props, and `links` along its foot. */
export default function StepCard({ title, icon, status, links, children }) {
  const shown = links.filter(Boolean);
  return (
    <Card>
      <Row gap="sm" wrap spread>
        <Row style={layout.shrink}>
          <IconBox icon={icon} size={34} />
          <Text role="heading" variant="heading" style={layout.shrink}>
            {title}
          </Text>
        </Row>
        {status && <Chip {...status} />}
      </Row>
      {children}
      {shown.length > 0 && (
        <Row gap="xs" wrap style={styles.links}>
          {shown.map(link => (
            <Button
              key={link.label}
              variant="quiet"
              compact
              style={styles.link}
              {...link}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  links: {
    marginHorizontal: -space.lg,
    marginBottom: -space.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  link: { flexGrow: 1, flexShrink: 1 },
});
