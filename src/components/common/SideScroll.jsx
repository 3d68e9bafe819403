import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../styles/theme.js';

/** Scrolls its child sideways, out through the gutters. */
export default function SideScroll({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.frame}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.lg },
});
