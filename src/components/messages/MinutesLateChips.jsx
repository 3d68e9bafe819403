import { USUAL_MINUTES_LATE } from '@footround/domain/messages/compose';
import { formatDuration } from '../../utils/dates.js';
import { ChoiceChips } from '../common/index.js';

const OPTIONS = [10, 15, 20, 30, 45, 60].map(value => ({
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
