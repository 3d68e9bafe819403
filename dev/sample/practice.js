// Every name here is invented, and every number is from a range kept for fiction.

export const SAMPLE_LOGIN = 'meera@example.com';

export const PRACTICE = {
  displayName: 'Meera Shah',
  practiceName: 'Teme Valley Foot Care',
  regNumber: 'FHP 04817',
  currency: 'GBP',
  invoicePrefix: 'FH-',
  paymentTermsDays: 14,
  address: '12 Fullers Yard, Ludlow, SY8 1ZQ',
  phone: '07700 900100',
  email: SAMPLE_LOGIN,
  bankAccountName: 'M Shah t/a Teme Valley Foot Care',
  bankSortCode: '00-12-34',
  bankAccountNumber: '01234567',
};

// By code: name, price in pence, minutes, and the usual advice.
export const CATALOGUE = {
  NEW: ['First visit and assessment', 4800, 45],
  RFC: [
    'Routine foot care',
    3800,
    45,
    'Put foot cream on your heels and soles each night, but not between the toes.',
  ],
  NC: [
    'Nail cutting only',
    2800,
    30,
    'File your nails gently once a week, straight across.',
  ],
  DFC: [
    'Diabetic foot check',
    1500,
    15,
    'Look at both feet every day. Ring your GP the same day about any break in the skin, heat or swelling.',
  ],
  CORN: [
    'Corn removal',
    800,
    10,
    'Wear shoes with room for your toes, and do not use corn plasters.',
  ],
  FUN: [
    'Fungal nail treatment',
    1200,
    15,
    'Paint the nail as shown, and change your socks every day.',
  ],
  VER: [
    'Verruca treatment',
    1800,
    15,
    'Keep the dressing dry for two days, and do not share towels.',
  ],
  PAD: ['Padding and strapping', 450, 5],
};
