import { useState } from 'react';
import { countOf } from '../../utils/words.js';
import { ChoiceChips, Column, NumberField } from '../common/index.js';

const OTHER = 'other';

const USUAL = [
  { value: null, label: 'Once' },
  ...[2, 4, 6, 8].map(value => ({ value, label: countOf(value, 'week') })),
];

/** Weeks between treatments, or null for once: the usual ones by a tap, any by typing. */
export default function FrequencyField({ value, onChange, ...field }) {
  const [typing, setTyping] = useState(
    () => !USUAL.some(option => option.value === value),
  );

  function choose(choice) {
    setTyping(choice === OTHER);
    if (choice !== OTHER) {
      onChange(choice);
    }
  }

  return (
    <Column gap="sm">
      <ChoiceChips
        label="How often"
        options={[...USUAL, { value: OTHER, label: 'Other' }]}
        value={typing ? OTHER : value}
        onChange={choose}
      />
      {typing && (
        <NumberField
          label="Weeks apart"
          value={value}
          onChange={onChange}
          {...field}
        />
      )}
    </Column>
  );
}
