const bothFeet = foot => ({ left: foot, right: foot });

// What patients are seen for, and how each one's note tends to read. No
// clinician has reviewed this wording.
export const COMPLAINTS = {
  thickNails: {
    reason: 'Routine nail care',
    atFirst: 'Nails have grown too thick to cut at home.',
    subjective: [
      'Nails catching on socks. Cannot reach feet.',
      'No pain. Big toenails press in outdoor shoes.',
      'Comfortable since last visit. No change in medication.',
    ],
    objective: 'Both first nails long and thickened. Skin intact.',
    findings: bothFeet({ nails: ['Long', '1st nail: Thickened'] }),
    assessment: 'Onychauxis of both first nails. Unable to self-care.',
    plan: 'All nails cut and filed, thick nails reduced with a burr. Emollient applied.',
    treatments: ['RFC'],
    site: 'Both feet',
  },
  longNails: {
    reason: 'Nail cutting',
    atFirst: 'Can no longer manage own nails. No pain.',
    subjective: [
      'No concerns. Arthritis in the hands makes cutting hard.',
      'Keeping well. Poor sight, so does not cut own nails.',
    ],
    objective: 'Nails long and otherwise healthy. Skin intact.',
    findings: bothFeet({ nails: ['Long'] }),
    assessment: 'Healthy feet. Needs help with nail care.',
    plan: 'All nails cut and filed, sulci cleared.',
    treatments: ['NC'],
    site: 'Both feet',
  },
  callus: {
    reason: 'Routine care and hard skin',
    atFirst: 'Soreness under both feet for some months, worse on walking.',
    subjective: [
      'Burning under the ball of the foot after walking to the shops.',
      'Comfortable for a month, then the hard skin came back.',
    ],
    objective: 'Diffuse callus under both forefeet. No breakdown beneath.',
    findings: {
      left: { nails: ['Long'], callus: ['2nd met head: Moderate'] },
      right: {
        nails: ['Long'],
        callus: ['1st met head: Heavy', '2nd met head: Moderate'],
      },
    },
    assessment: 'Pressure callus, with thinning of the fat pad.',
    plan: 'Callus reduced, nails cut and filed. Advised cushioned insoles.',
    treatments: ['RFC'],
    site: 'Both feet',
  },
  corn: {
    reason: 'Painful corn',
    atFirst: 'Right little toe painful for three weeks, since new shoes.',
    subjective: [
      'Sharp pain in the right little toe in shoes.',
      'Corn easier in wider shoes, but sore again this week.',
    ],
    objective: 'Hard corn on the right fifth toe. No redness or discharge.',
    findings: {
      left: { nails: ['Long'], corns: ['None'] },
      right: { nails: ['Long'], corns: ['5th toe dorsum: Hard'] },
    },
    assessment: 'Heloma durum from shoe pressure.',
    plan: 'Corn enucleated and a silicone sleeve fitted. Nails cut and filed.',
    treatments: ['RFC', 'CORN'],
    site: 'Right foot, fifth toe',
    product: 'Silicone toe sleeve',
  },
  fungalNail: {
    reason: 'Fungal nail review',
    atFirst: 'Left big toenail has been discoloured for about a year.',
    subjective: [
      'Using the lacquer most weeks. No pain.',
      'Thinks the nail looks clearer at the base.',
    ],
    objective: 'Left first nail yellow and crumbling at the free edge.',
    findings: {
      left: { nails: ['1st nail: Fungal'] },
      right: { nails: ['Healthy'] },
    },
    assessment: 'Likely onychomycosis, growing out slowly.',
    plan: 'Nail thinned and cut back. To carry on with the lacquer.',
    treatments: ['RFC', 'FUN'],
    site: 'Left foot, first nail',
  },
  dryHeels: {
    reason: 'Routine care and dry heels',
    atFirst: 'Heels dry and cracking for some months.',
    subjective: [
      'Heels rough and catching on the sheets.',
      'Using the cream when it is remembered. Heels less sore.',
    ],
    objective: 'Dry skin on both heels, with shallow closed fissures.',
    findings: bothFeet({ skin: ['Heel: Dry', 'Heel: Fissure'] }),
    assessment: 'Anhidrosis with heel fissures. No infection.',
    plan: 'Heels reduced and smoothed. Urea cream each night.',
    treatments: ['RFC'],
    site: 'Both feet, heels',
    product: 'Foot cream with 10% urea',
  },
};
