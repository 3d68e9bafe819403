// A row is `{ route, icon, title, subtitle, tone? }`, and opens its `route`.

const practice = [
  {
    route: 'PracticeDetails',
    icon: 'medical-bag',
    title: 'Practice details',
    subtitle: 'Names, bank details, invoices and VAT',
  },
  {
    route: 'Catalogue',
    icon: 'clipboard-list-outline',
    title: 'Treatment catalogue',
    subtitle: 'Prices, durations and usual advice',
  },
  {
    route: 'CardPayments',
    icon: 'credit-card-outline',
    title: 'Card payments',
    subtitle: 'Let patients pay by card from an invoice’s link',
  },
];

const visits = [
  {
    route: 'WorkingHours',
    icon: 'clock-outline',
    title: 'Working hours',
    subtitle: 'Your usual week, and time to travel',
  },
  {
    route: 'NoteWording',
    icon: 'text-box-edit-outline',
    title: 'Phrases and templates',
    subtitle: 'Your one-tap wording for notes',
  },
];

const messages = [
  {
    route: 'MessageTemplates',
    icon: 'message-text-outline',
    title: 'Message templates',
    subtitle: 'The wording of reminders, invoices and advice',
  },
  {
    route: 'Reminders',
    icon: 'bell-outline',
    title: 'Visit reminders',
    subtitle: 'A notification for you before each visit',
  },
];

const data = [
  {
    route: 'ImportPatients',
    icon: 'file-import-outline',
    title: 'Import patients',
    subtitle: 'From a spreadsheet saved as CSV',
  },
  {
    route: 'ExportData',
    icon: 'tray-arrow-down',
    title: 'Export my data',
    subtitle: 'Everything, or spreadsheets for your accounts',
  },
  {
    route: 'Privacy',
    icon: 'shield-lock-outline',
    title: 'Privacy',
    subtitle: 'What is kept, and who can see it',
  },
];

export const settingsGroups = [
  { title: 'Practice', rows: practice },
  { title: 'Visits and notes', rows: visits },
  { title: 'Messages and reminders', rows: messages },
  { title: 'Your data', rows: data },
];

/** These follow the rows that sign out. */
export const accountRows = [
  {
    route: 'DeleteAccount',
    icon: 'delete-clock-outline',
    tone: 'danger',
    title: 'Request account deletion',
    subtitle: 'See what is kept, and until when',
  },
];
