import { Column, SectionCard, Text } from '../../../components/common/index.js';
import { formatDate } from '../../../utils/dates.js';
import { countOf } from '../../../utils/words.js';

function pointsOf({ periods, graceUntil, keptUntil }) {
  const years = count => countOf(count, 'year');
  return [
    [
      `Your whole practice, until ${formatDate(graceUntil)}`,
      'In case you change your mind. Patients with no note or invoice are then erased.',
    ],
    [
      `Clinical records, for ${years(periods.adultYears)}`,
      `Health records must be kept that long after a patient’s last visit, and a child’s until they are at least ${periods.childAge}.`,
    ],
    [
      `Invoices, for ${years(periods.invoiceYears)}`,
      'Tax records must be kept that long after the end of their tax year.',
    ],
    [
      `Nothing, after ${formatDate(keptUntil)}`,
      'The server erases each patient when their time is up, and your account with the last of them.',
    ],
  ];
}

export default function WhatIsKept({ plan }) {
  return (
    <SectionCard title="What is kept, and why" icon="archive-clock-outline">
      {pointsOf(plan).map(([title, body]) => (
        <Column key={title} gap="xs">
          <Text variant="strong">{title}</Text>
          <Text color="secondary">{body}</Text>
        </Column>
      ))}
    </SectionCard>
  );
}
