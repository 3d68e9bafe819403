// Places on a foot. Notes store these names, so add to them but never reword one.
const RAYS = ['1st', '2nd', '3rd', '4th', '5th'];

const onEachRay = part => RAYS.map(ray => `${ray} ${part}`);

export const NAILS = onEachRay('nail');
export const TOE_TOPS = onEachRay('toe dorsum');
export const TOE_TIPS = onEachRay('toe apex');
export const WEB_SPACES = onEachRay('web space').slice(0, 4);
export const MET_HEADS = onEachRay('met head');

export const PULSE_SITES = ['Dorsalis pedis', 'Posterior tibial'];

export const MONOFILAMENT_SITES = [
  TOE_TIPS[0],
  TOE_TIPS[2],
  MET_HEADS[0],
  MET_HEADS[2],
  MET_HEADS[4],
];

export const SKIN_REGIONS = [
  { title: 'Ball of the foot', sites: MET_HEADS },
  { title: 'Rest of the sole', sites: ['Heel', 'Arch', 'Lateral border'] },
  { title: 'Tips of the toes', sites: TOE_TIPS },
  { title: 'Tops of the toes', sites: TOE_TOPS },
  { title: 'Between the toes', sites: WEB_SPACES },
  {
    title: 'Top of the foot',
    sites: ['1st MTP joint', '5th MTP joint', 'Dorsum', 'Ankle'],
  },
];
