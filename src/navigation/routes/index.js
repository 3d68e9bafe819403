// Each area's file exports:
// - `screens`: `{ name, component, options?, getId? }` for the stack;
// - `tab`, if it has one: `{ name, component, icon, useBadge? }`;
// - `services`, if any: components that stay mounted while a practice is open.
import appointments from './appointments.js';
import data from './data.js';
import diary from './diary.js';
import invoices from './invoices.js';
import messages from './messages.js';
import notes from './notes.js';
import patients from './patients.js';
import settings from './settings.js';
import today from './today.js';

const areas = [
  today,
  diary,
  patients,
  invoices,
  messages,
  appointments,
  notes,
  settings,
  data,
];

export const tabs = areas.flatMap(area => area.tab ?? []);
export const screens = areas.flatMap(area => area.screens);
export const services = areas.flatMap(area => area.services ?? []);
