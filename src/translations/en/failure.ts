const SAVE_FAILED = "Couldn't save; try again";

/** One message for each `ActionFailureReason`. */
export const failure = {
  saveFailed: SAVE_FAILED,
  notReady: SAVE_FAILED,
  readFailed: "Couldn't read your journal; try again",
  readOnlyDay: 'That day is sealed',
  damagedData: "That part of your journal couldn't be read, so it was left as it is",
  invalidInput: "That can't be saved as it is",
  notFound: "That isn't here any more",
  pauseNotFinished: "The pause isn't over yet",
} as const;
