// The stops in the sample practice, by area. Each area has a phone of its own.
import { at, choose, fill, next, sees, take } from './steps.js';

const tab = name => next(choose('tab', name));
const tapTheFoot = ({ page }) => page.getByTestId('foot-map').tap();

const CSV = `Name,DOB,Address,Postcode
Ann Lee,5/7/48,4 Mill Lane,SY8 1AA
Bob Day,someday,5 Mill Lane,SY8 1AA`;

async function chooseAFile(phone) {
  const choosing = phone.page.waitForEvent('filechooser');
  await take('Choose a CSV file', phone);
  const file = { name: 'list.csv', mimeType: 'text/csv' };
  await (await choosing).setFiles({ ...file, buffer: Buffer.from(CSV) });
}

const signInAgain = phone => phone.signIn(phone.account.email);

const visits = {
  Today: at('Today'),
  'Put off': next(/^Put off/).opens('PutOffButton', 'Note not locked'),
  'Running late': at('Today')
    .after('Running late')
    .opens('ComposeSheet', 'New message'),
  'Due back': at('DueBack'),
  'Reminder round': at('MessageRound', { task: 'remind' }),
  'Chasing round': at('MessageRound', { task: 'chase' }),
  'Diary day': at('Diary'),
  'Diary week': tab('Week'),
  'Date picker': next('Go to a date').opens('useDatePicker', 'Go to a date'),
  'Diary menu': next('Close', 'Time off and hours').opens(
    'DiaryActions',
    'Time off and hours',
  ),
  'Time off': next(/^Add time off/).opens('TimeOffSheet', 'Time off'),
  Booking: at('Today')
    .after('New appointment')
    .opens('BookingSheet', 'New appointment'),
  'Patient picker': next(/^Patient, /).opens(
    'PatientPicker',
    'Choose a patient',
  ),
  'Quick new patient': next('New patient').opens(
    'NewPatientSheet',
    'New patient',
  ),
  'Repeat booking': at('Patient', 'longName')
    .after('Book a visit', choose('switch', 'Repeat'))
    .opens('BookingSheet', 'New appointment'),
  'Booked visit': at('Appointment', 'booked'),
  Reschedule: next('Reschedule').opens('BookingSheet', 'Edit appointment'),
  'Cancel a visit': next('Close', 'Cancel visit').opens(
    'CancelSheet',
    'Cancel this visit?',
  ),
  'Cancelled visit': at('Appointment', 'cancelled'),
  'Completed visit': at('Appointment', 'uninvoiced'),
  'Consent prompt': at('Appointment', 'firstVisit')
    .after('Start visit')
    .opens('ConsentSheet', /consent/i),
};

const patients = {
  Patients: at('Patients'),
  Profile: at('Patient', 'everyAlert'),
  Alerts: next('Change alerts').opens('AlertsSheet', 'Medical alerts'),
  'Who to call': next('Close', 'Call').opens('useCallPatient', /call\?$/),
  'Profile with a long name': at('Patient', 'longName'),
  'Their visits': tab('Visits'),
  'Their notes': tab('Notes'),
  'Foot history': next(choose('radio', 'Foot history')),
  'Their invoices': tab('Invoices'),
  'Their messages': tab('Messages'),
  'Their recommendations': tab('Recommendations'),
  'Recommendation menu': next(/^More for Verruca/).opens(
    'RecommendationMenu',
    'Verruca treatment',
  ),
  Recommend: next('Close', 'Recommend treatment').opens(
    'RecommendationSheet',
    'Recommend treatment',
  ),
  'New profile': at('Patient', 'newcomer'),
  'No notes': tab('Notes'),
  'Edit a patient': at('PatientForm', 'everyAlert'),
  'New patient, refused': at('PatientForm').after(/^Save/),
  Duplicate: next(
    fill({
      'First name': 'Tom',
      'Last name': 'Bevan',
      'Date of birth': '21/8/1957',
      Address: '9 Sheepwash Lane',
      Postcode: 'SY8 4ZE',
    }),
    /^Save/,
  ).opens('DuplicateSheet', 'Already a patient?'),
};

const notes = {
  'New note': at('Appointment', 'bookedWithAlerts').after(
    'Start visit',
    sees('Copy last visit'),
  ),
  Health: next(/foot risk/).opens('HealthSheet', 'Alerts and health'),
  'Last note': next('Close', 'Last note').opens('LastNoteButton', 'Last note'),
  Templates: next('Close', 'Template').opens('QuickStart', 'Use a template'),
  'Copied note': next('Close', 'Copy last visit'),
  Foot: next('Confirm for today', 'Right foot, top').opens(
    'FootSheet',
    'Right foot',
  ),
  Site: next(tapTheFoot).opens('SiteSheet', /^(?!Right foot)/),
  Where: next('Close', /Where\?$/).opens('WhereSheet', /^Nails: /),
  Lock: next(
    'Close',
    'Close',
    choose('checkbox', 'No new concerns'),
    'Sign & lock',
  ).opens('SignSheet', 'Lock this note?'),
  'Locked note': at('Note', 'lockedNote'),
  Addendum: next('Add addendum').opens('AddendumSheet', 'New addendum'),
  'Note wording': at('NoteWording'),
  'Note template': next(/^New patient/).opens('TemplateSheet', 'Edit template'),
  Phrases: next('Close', /^Subjective/).opens(
    'PhrasesSheet',
    'Subjective phrases',
  ),
};

const money = {
  Invoices: at('Invoices'),
  Takings: at('Takings'),
  'Wrap-up': at('WrapUp', 'uninvoiced'),
  'Wrap-up, paid': next(/^Paid £/, sees('Open invoice')),
  'Draft invoice': at('InvoiceEditor', 'draft'),
  'Add a line': next('Add a line').opens('AddLineSheet', 'Add a line'),
  'New invoice': at('InvoiceEditor', 'longName'),
  'Unpaid invoice': at('Invoice', 'unpaid'),
  Payment: next('Record a payment').opens('PaymentSheet', 'Record a payment'),
  'Part-paid invoice': at('Invoice', 'partPaid'),
  'QR code': next(/^Show QR code/).opens('QrSheet', 'Scan to pay'),
  Refund: next('Close', /^Refund or reverse/).opens(
    'ReversalSheet',
    'Refund or reverse',
  ),
  Void: next('Close', /^Void invoice/).opens('VoidSheet', 'Void this invoice?'),
  'Overpaid invoice': at('Invoice', 'overpaid'),
  'Void invoice': at('Invoice', 'voided'),
};

const messages = {
  Messages: at('Messages'),
  Thread: at('Thread', 'longName'),
  'Logged message': next(/^Reminder/).opens('LogEntrySheet', 'Message'),
  Compose: next('Close', 'Compose').opens('ComposeSheet', 'New message'),
  'Thread without consent': at('Thread', 'noMessaging'),
  'Message templates': at('MessageTemplates'),
  'Message template': at('MessageTemplate', { kind: 'reminder' }),
};

const settings = {
  Settings: at('Settings'),
  'Other devices': next('Sign out other devices').opens(
    'OtherDevicesSheet',
    'Sign out other devices?',
  ),
  'Sign out': next('Close', 'Sign out').opens(
    'SignOutSheet',
    'Sign out of this phone?',
  ),
  'Practice details': at('PracticeDetails'),
  'Unsaved changes': next(fill({ 'Your name': 'M Shah' }), 'Back').opens(
    'ConfirmSheet',
    /^Discard/,
  ),
  Catalogue: at('Catalogue'),
  Treatment: next(/^Nail cutting/).opens('TreatmentSheet', 'Edit treatment'),
  'Working hours': at('WorkingHours'),
  Reminders: at('Reminders'),
  'Card payments': at('CardPayments'),
  'Gateway keys': next('Connect account').opens(
    'GatewayKeysSheet',
    'Gateway keys',
  ),
  'Sync status': at('SyncStatus'),
  Privacy: at('Privacy'),
  Import: at('ImportPatients'),
  'Import preview': next(chooseAFile, sees(/ready to add/)),
  Export: at('ExportData'),
  'Delete account': at('DeleteAccount'),
  'Deletion question': next('Request deletion').opens('ConfirmSheet', /\?$/),
  'Deletion requested': next('Delete my account', sees(/^Deletion requested/)),
  'Deletion pending': next(signInAgain, sees('Withdraw the request')),
};

export const practiceStops = {
  visits,
  patients,
  notes,
  money,
  messages,
  settings,
};
