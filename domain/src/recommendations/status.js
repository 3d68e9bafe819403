/** Those that still ask for something, and so show at the next visit. */
export const OPEN_STATUSES = ['suggested', 'accepted'];

export const isOpen = ({ status }) => OPEN_STATUSES.includes(status);

/** Where each status can go. A closed one can be reopened. */
export const NEXT_STATUSES = {
  suggested: ['accepted', 'declined', 'done'],
  accepted: ['done', 'declined', 'suggested'],
  declined: ['suggested'],
  done: ['accepted'],
};
