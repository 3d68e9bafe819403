import { Column, IconBox, Row, Text } from '../common/index.js';

const POINTS = [
  {
    icon: 'folder-heart-outline',
    title: 'What is kept',
    body: 'Your patients’ details and health records, and financial data: invoices, payments and your bank details. They are kept on this phone and on your Footround server.',
  },
  {
    icon: 'lock-outline',
    title: 'How it is protected',
    body: 'Everything is encrypted in transit and on this phone. Card numbers never reach Footround.',
  },
  {
    icon: 'message-arrow-right-outline',
    title: 'What leaves Footround',
    body: 'Messages leave through third parties’ apps, such as your text or e-mail app, under their own terms. Anyone who has an invoice’s link can open that invoice, but nothing from the clinical record.',
  },
  {
    icon: 'delete-clock-outline',
    title: 'Deleting it',
    body: 'In Settings you can export your data, or ask for it to be deleted. Clinical and tax records are removed once the time for which they must be kept has passed.',
  },
];

export default function PrivacyNote() {
  return (
    <Column gap="xl">
      {POINTS.map(({ icon, title, body }) => (
        <Column key={title} gap="sm">
          <Row>
            <IconBox icon={icon} size={34} />
            <Column fill>
              <Text role="heading" variant="heading">
                {title}
              </Text>
            </Column>
          </Row>
          <Text color="secondary">{body}</Text>
        </Column>
      ))}
    </Column>
  );
}
