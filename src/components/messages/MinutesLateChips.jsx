import {
  MINUTES_LATE,
  USUAL_MINUTES_LATE,
} from '@footround/domain/messages/compose';
import { formatDuration } from '../../utils/dates.js';
import { ChoiceChips } from '../common/index.js';

const OPTIONS = MINUTES_LATE.map(value => ({
  value,
  label: formatDuration(value),
}));

export default function MinutesLateChips({
  value = USUAL_MINUTES_LATE,
  ...props
}) {
  return (
    <ChoiceChips
      label="How late"
      scroll
      options={OPTIONS}
      value={value}
      {...props}
    />
  );
}
