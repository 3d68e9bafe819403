import { addDays } from '@footround/domain/days';

const words = text => text.trim().split(/\s+/);

const FIRST_NAMES = words(`
  Alan Amrit Anne Arthur Audrey Barbara Bernard Beryl Brenda Brian Carys
  Christine Clive Colin Daphne David Derek Doreen Dorothy Edith Eileen Eluned
  Eric Frances Geoffrey Gerald Glenys Gordon Graham Gwen Hazel Hélène Huw Ian
  Irene Ivor Janet Jean Joan John José Joyce Keith Kenneth Leonard Lilian
  Malcolm Marjorie Mary Maureen Mei Muriel Nasreen Norman Olive Pádraig Pamela
  Patricia Pauline Peter Raymond Renée Rita Ronald Rosemary Roy Sheila Shirley
  Stanley Sylvia Terence Trevor Valerie Vera Winston Zoë`);

const LAST_NAMES = words(`
  Abbott Akhtar Bailey Baker Beddoes Bennett Bowen Bradley Bufton Carter Chan
  Clarke Cooper Corfield D’Souza Davies Edwards Evans Faulkner Fletcher Francis
  Gittins Gough Griffiths Gwilliam Hall Hamer Harris Hotchkiss Howells Hughes
  Humphreys Jenkins Jones Kaur Kovács Lewis Lloyd-Baxter Mantle McAllister
  Meredith Middleton Morgan Morris Müller Nicholls Núñez O’Connor Oakley Owen
  Parry Patel Perkins Phillips Powell Preece Price Pritchard Probert Reynolds
  Roberts Rogers Sandhu Smith Taylor Thomas Tranter Turner Vaughan Wall Watkins
  Whitmore-Hughes Williams Wood Yapp`);

const STREETS = words(`
  Bramley Castle Chapel Church Damson Drovers Forge Glebe Hawthorn Hopyard
  Kiln Larch Meadow Mill Paddock Priory Rectory School Station Tannery`);

const STREET_KINDS = words('Lane Close Road Street Way View Gardens Terrace');

// One for each working day of the week.
export const DISTRICTS = [
  { outcode: 'SY8', town: 'Ludlow' },
  { outcode: 'SY7', town: 'Craven Arms' },
  { outcode: 'HR6', town: 'Leominster' },
  { outcode: 'WR15', town: 'Tenbury Wells' },
  { outcode: 'SY6', town: 'Church Stretton' },
];

export const GPS = [
  'Dr Amin, Bridge Surgery',
  'Dr Hale, Bridge Surgery',
  'Dr Okafor, Hillside Practice',
];

const CONDITIONS = [
  {
    alert: 'diabetes',
    share: 0.22,
    details: ['Type 2, on tablets', 'Type 2, diet only', 'Type 2, on insulin'],
    history: 'Type 2 diabetes.',
  },
  {
    alert: 'anticoagulants',
    share: 0.16,
    details: ['Apixaban', 'Warfarin', 'Rivaroxaban', 'Edoxaban'],
    history: 'Atrial fibrillation.',
  },
  {
    alert: 'allergies',
    share: 0.1,
    details: ['Latex', 'Iodine', 'Plasters', 'Chlorhexidine', 'Penicillin'],
    history: 'Contact dermatitis.',
  },
  {
    alert: 'circulation',
    share: 0.1,
    details: ['Varicose veins', 'Swollen ankles', 'Raynaud’s'],
    history: 'High blood pressure.',
  },
];

const RECALL_WEEKS = [4, 6, 6, 6, 6, 7, 8, 8];

const digits = chance => String(chance.between(0, 999)).padStart(3, '0');
const aMobile = chance => `+447700900${digits(chance)}`;
const aLandline = chance => `+441632960${digits(chance)}`;

const emailOf = (...names) =>
  `${names
    .join('.')
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z.]/g, '')}@example.com`;

function health(chance) {
  const conditions = CONDITIONS.filter(({ share }) => chance.happens(share));
  const alerts = conditions.map(({ alert }) => alert);
  const alertDetails = Object.fromEntries(
    conditions.map(({ alert, details }) => [alert, chance.pick(details)]),
  );
  return {
    alerts,
    alertDetails,
    medicalHistory: conditions.map(({ history }) => history).join(' ') || null,
    medication: alertDetails.anticoagulants ?? null,
    footRisk:
      alertDetails.diabetes && alertDetails.circulation ? 'moderate' : 'low',
  };
}

function aCarer(chance, lastName) {
  const firstName = chance.pick(FIRST_NAMES);
  return {
    carerName: `${firstName} ${lastName}`,
    carerPhone: aMobile(chance),
    carerEmail: emailOf(firstName, lastName),
    carerGetsMessages: true,
    carerGetsInvoices: chance.happens(0.5),
  };
}

/** An invented patient who lives in the district. */
export function aPerson(chance, { outcode, town }, today) {
  const firstName = chance.pick(FIRST_NAMES);
  const lastName = chance.pick(LAST_NAMES);
  const street = `${chance.pick(STREETS)} ${chance.pick(STREET_KINDS)}`;
  return {
    firstName,
    lastName,
    dob: addDays(today, -chance.between(58 * 365, 96 * 365)),
    phone: chance.happens(0.8) ? aMobile(chance) : aLandline(chance),
    email: chance.happens(0.4) ? emailOf(firstName, lastName) : null,
    address: `${chance.between(1, 84)} ${street}, ${town}`,
    postcode: `${outcode} ${chance.between(1, 9)}Z${chance.pick('ABDEFGHJLNPQRSTUWXY')}`,
    recallWeeks: chance.pick(RECALL_WEEKS),
    ...health(chance),
    ...(chance.happens(0.12) && aCarer(chance, lastName)),
    ...(chance.happens(0.06) && {
      consentMessaging: false,
      consentMessagingAt: null,
    }),
  };
}
