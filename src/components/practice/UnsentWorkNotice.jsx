import { countRecords } from '../../utils/recordNames.js';
import { Notice, Text } from '../common/index.js';

/** Lists what `sendUnsentWork` could not send, before the phone is cleared. */
export default function UnsentWorkNotice({ unsent }) {
  return (
    <Notice tone="danger" title="This would be lost for good">
      {unsent.map(({ type, count }) => (
        <Text key={type}>Changes to {countRecords(type, count)}</Text>
      ))}
    </Notice>
  );
}
