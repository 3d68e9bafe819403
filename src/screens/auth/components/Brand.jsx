import { StyleSheet } from 'react-native';
import { Column, Text } from '../../../components/common/index.js';
import { space } from '../../../styles/theme.js';
import Logo from './Logo.jsx';

/** The logo and name, in the middle of whatever room is left. */
export default function Brand({ tagline }) {
  return (
    <Column align="center" gap="sm" style={styles.brand}>
      <Logo />
      <Text
        role="heading"
        variant="display"
        color="onPrimary"
        maxFontSizeMultiplier={1.4}
      >
        Footround
      </Text>
      {tagline ? (
        <Text color="onPrimarySoft" center maxFontSizeMultiplier={1.4}>
          {tagline}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, justifyContent: 'center', padding: space.sm },
});
