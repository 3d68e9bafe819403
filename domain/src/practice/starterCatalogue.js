// The ids are fixed, so that two phones setting up one practice add each once.
export const STARTER_CATALOGUE = [
  {
    id: 'starter-routine',
    code: 'RFC',
    name: 'Routine foot care',
    priceMinor: 3800,
    durationMin: 45,
    advice:
      'Wash your feet every day and dry well between the toes. Use a foot cream on the heels and soles, but not between the toes.',
  },
  {
    id: 'starter-first-visit',
    code: 'NEW',
    name: 'First visit and assessment',
    priceMinor: 4500,
    durationMin: 60,
  },
  {
    id: 'starter-nails',
    code: 'NAIL',
    name: 'Nail cutting',
    priceMinor: 2800,
    durationMin: 30,
    advice:
      'Between visits, file your nails gently rather than cutting down the sides.',
  },
  {
    id: 'starter-corns',
    code: 'CORN',
    name: 'Corn and callus care',
    priceMinor: 3500,
    durationMin: 30,
    advice:
      'Wear shoes with room for your toes. Please do not use corn plasters or cut hard skin yourself.',
  },
  {
    id: 'starter-diabetic',
    code: 'DIAB',
    name: 'Diabetic foot check',
    priceMinor: 3000,
    durationMin: 30,
    advice:
      'Look at your feet every day. If you see a cut, blister, swelling or change of colour, contact your GP or foot clinic the same day.',
  },
  {
    id: 'starter-ingrowing',
    code: 'IGN',
    name: 'Ingrowing nail care',
    priceMinor: 4000,
    durationMin: 30,
    advice:
      'Keep the toe clean and dry, and avoid tight shoes. See your GP if it becomes hot, swollen or starts to weep.',
  },
];
