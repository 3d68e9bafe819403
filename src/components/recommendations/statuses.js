// `move` names the button that leads to the status.
export const STATUSES = {
  suggested: {
    label: 'Suggested',
    tone: 'info',
    icon: 'lightbulb-on-outline',
  },
  accepted: {
    label: 'Accepted',
    move: 'Accept',
    tone: 'good',
    icon: 'thumb-up-outline',
  },
  declined: {
    label: 'Declined',
    move: 'Decline',
    tone: 'warning',
    icon: 'thumb-down-outline',
  },
  done: { label: 'Done', move: 'Done', tone: 'neutral', icon: 'check' },
};
