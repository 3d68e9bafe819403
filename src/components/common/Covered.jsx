import { StyleSheet, View } from 'react-native';

/** A full-size layer that screen readers and keyboards skip while it is `covered`. */
export default function Covered({ covered, children }) {
  return (
    <View
      aria-hidden={covered}
      inert={covered}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
