import { STARTER_TEMPLATES } from './starters.js';

export const starterFor = id => STARTER_TEMPLATES.find(each => each.id === id);

/** The starters, each as last edited, then the practitioner's own. */
export const allTemplates = saved => [
  ...STARTER_TEMPLATES.map(
    starter => saved.find(each => each.id === starter.id) ?? starter,
  ),
  ...saved.filter(each => !starterFor(each.id)),
];
