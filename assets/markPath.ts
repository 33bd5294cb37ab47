export const MARK_GRID = 48;

/** A mask at the waterline, with rising bubbles. Filled even-odd. */
export const MARK_PATH =
  'M11 14h26q9 0 9 9v7q0 11-11 11-5 0-7.5-4.5Q26 33.5 24 33.5t-3.5 3Q18 41 13 41 2 41 2 30v-7q0-9 9-9zM11 18q-5 0-5 5v3q4.5-4 9 0t9 0 9 0 9 0v-3q0-5-5-5zM30 8.5a3 3 0 1 0 6 0 3 3 0 1 0-6 0M38 4a2 2 0 1 0 4 0 2 2 0 1 0-4 0';
