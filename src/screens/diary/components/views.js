import { TARGET } from '../../../styles/theme.js';

/** How many `days` a swipe turns, the minutes in a slot, and the width of the hours beside the grid. */
export const VIEWS = {
  day: { label: 'Day', days: 1, step: 30, hoursWidth: 48 },
  week: { label: 'Week', days: 7, step: 60, hoursWidth: 24, isWeek: true },
};

// Half an hour, the least that is drawn, is a full target.
export const HOUR_HEIGHT = TARGET * 2;

// The minute at which a day with no working hours opens.
export const USUAL_START = 9 * 60;

// A day's rows grow with the text as far as this.
export const GRID_TEXT_SCALE = 1.5;
