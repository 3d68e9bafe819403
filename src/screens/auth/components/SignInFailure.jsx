import { useRef } from 'react';
import { View } from 'react-native';
import { Notice, useReveal } from '../../../components/common/index.js';

/** It scrolls itself into sight, since the keyboard is usually up. */
export default function SignInFailure({ error }) {
  const frame = useRef(null);
  const { reveal } = useReveal();
  return (
    error && (
      <View ref={frame} onLayout={() => reveal(frame.current)}>
        <Notice
          tone="danger"
          title="Sign-in failed, try again"
          body={error.message}
        />
      </View>
    )
  );
}
