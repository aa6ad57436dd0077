/** The bottom padding that keeps the end of a list visible above a toast. */
export const TOAST_CLEARANCE = 72;
