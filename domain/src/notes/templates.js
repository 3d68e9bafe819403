import { withPhrase } from './phrases.js';
import { SECTIONS } from './sections.js';
import { STARTER_TEMPLATES } from './starters.js';

export const isStarter = id => STARTER_TEMPLATES.some(each => each.id === id);

/** The starters, each as last edited, then the practitioner's own. */
export const allTemplates = saved => [
  ...STARTER_TEMPLATES.map(
    starter => saved.find(each => each.id === starter.id) ?? starter,
  ),
  ...saved.filter(each => !isStarter(each.id)),
];

/** The draft's sections with a template's wording added. Nothing is replaced. */
export const applyTemplate = (draft, template) =>
  Object.fromEntries(
    SECTIONS.map(({ key }) => [key, withPhrase(draft[key], template[key])]),
  );
