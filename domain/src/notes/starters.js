// The wording that a practice has until it saves its own. No clinician has reviewed it.
export const STARTER_PHRASES = {
  subjective: [
    'No new concerns.',
    'No pain.',
    'Nails feel long.',
    'Sore when walking.',
    'No change in health or medication.',
    'Cannot manage own foot care.',
  ],
  objective: [
    'Skin intact.',
    'Warm, good colour.',
    'No sign of infection.',
    'Footwear suitable.',
    'Capillary refill under 3 seconds.',
    'Footwear too tight.',
  ],
  assessment: [
    'Routine care needed.',
    'Stable.',
    'Improving.',
    'Worse than last visit.',
    'Callus due to pressure.',
    'Suspected fungal infection.',
  ],
  plan: [
    'Continue routine care.',
    'Review in 6 weeks.',
    'Review in 8 weeks.',
    'Footwear advice given.',
    'Emollient daily, not between toes.',
    'Refer to GP.',
  ],
  evaluation: [
    'Tolerated well.',
    'Comfortable afterwards.',
    'Pain eased.',
    'No breaks in the skin.',
    'Advice understood.',
    'Small bleed, cleaned and dressed.',
  ],
};

const prompts = (...labels) => labels.map(label => `${label}: `).join('\n');

// What the patient said and what was seen are only ever prompted for.
export const STARTER_TEMPLATES = [
  {
    id: 'routine-care',
    name: 'Routine care',
    subjective: '',
    objective: '',
    assessment: 'Routine care needed.',
    plan: 'Continue routine care. Emollient daily, not between toes. Review in 6 weeks.',
    evaluation: '',
  },
  {
    id: 'new-patient',
    name: 'New patient',
    subjective: prompts('Main concern', 'How long', 'Previous foot care'),
    objective: prompts('Colour and temperature', 'Foot shape', 'Footwear'),
    assessment: prompts('First impression'),
    plan: prompts('Care agreed', 'Advice given', 'Next visit'),
    evaluation: '',
  },
  {
    id: 'diabetic-foot-check',
    name: 'Diabetic foot check',
    subjective: prompts(
      'Diabetes control',
      'Numbness, tingling or pain',
      'Past ulcer or amputation',
    ),
    objective: prompts(
      'Colour and temperature',
      'Deformity',
      'Breaks in the skin',
      'Footwear',
    ),
    assessment: prompts('Diabetic foot risk factors, if any'),
    plan: 'Advised to check both feet daily, and to seek help the same day for any break in the skin, colour change, heat or swelling.',
    evaluation: '',
  },
];
