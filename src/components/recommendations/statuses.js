export const STATUSES = {
  suggested: { label: 'Suggested', tone: 'info' },
  accepted: { label: 'Accepted', tone: 'good' },
  declined: { label: 'Declined', tone: 'warning' },
  done: { label: 'Done', tone: 'neutral' },
};
