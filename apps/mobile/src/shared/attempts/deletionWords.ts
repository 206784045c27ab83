export const MISTAKEN_PROBLEMS_GO =
  'A problem that you added by logging it goes with its last attempt, unless it has a label, note, tag or photo.';
