import { cutsAtAmpersand } from '@footround/domain/messages/links';
import { textObstacle } from '@footround/domain/messages/obstacles';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime.js';
import { Button, TextField } from '../common/index.js';

/** A message's text, with the way back to its `original` once it is changed. */
export default function MessageTextField({
  value,
  original,
  channel,
  error,
  onChange,
}) {
  const { platform } = useRuntime().device.sharing;
  const rewords = cutsAtAmpersand(channel, platform) && value.includes('&');
  return (
    <>
      <TextField
        label="Message"
        multiline
        value={value}
        onChange={onChange}
        error={error ?? (value && textObstacle(value)?.reason)}
        hint={rewords && '“&” goes as “and”, or some apps would cut it short.'}
        inputStyle={styles.text}
      />
      {original !== '' && value !== original && (
        <Button
          label="Undo my changes"
          icon="restore"
          variant="quiet"
          compact
          style={styles.undo}
          onPress={() => onChange(original)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 168 },
  undo: { alignSelf: 'flex-start' },
});
