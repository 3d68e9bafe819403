import { TARGET } from '../../../styles/theme.js';

/** How many `days` a swipe turns, the minutes in a slot, and an hour's height. */
export const VIEWS = {
  day: { label: 'Day', days: 1, step: 30, hourHeight: TARGET * 2 },
  week: { label: 'Week', days: 7, step: 60, hourHeight: 68, isWeek: true },
};

export const HOURS_WIDTH = 48;

// The minute at which a day with no working hours opens.
export const USUAL_START = 9 * 60;

// The grid's rows grow with the text as far as this.
export const GRID_TEXT_SCALE = 1.5;
