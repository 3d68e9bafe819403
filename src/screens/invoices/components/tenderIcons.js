export const TENDER_ICONS = {
  cash: 'cash',
  reader: 'contactless-payment',
  cheque: 'checkbook',
  transfer: 'bank-outline',
  card: 'credit-card-outline',
};
