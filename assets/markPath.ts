export const MARK_GRID = 48;

/** A dive profile below the surface, with rising bubbles. Filled even-odd. */
export const MARK_PATH =
  'M2 10q5.5-5 11 0t11 0 11 0 11 0l-3 11q-.6 2-2.5 2H37q-1.5 0-2.2 1.5l-4 8.5q-.7 1.4-2.2 1.9l-4.1 1.3q-1.2.4-2 1.4l-4 5q-4.5 4-7-2zM14 30a2 2 0 1 0 4 0 2 2 0 1 0-4 0M17 21.5a3.2 3.2 0 1 0 6.4 0 3.2 3.2 0 1 0-6.4 0M22.6 4a2.4 2.4 0 1 0 4.8 0 2.4 2.4 0 1 0-4.8 0';
