export const voice = {
  weekCount_one: "You've laid {{count}} wrapper this week.",
  weekCount_other: "You've laid {{count}} wrappers this week.",
  locked: "Your journal is locked. Open Crinkle to see this week's wrappers.",
} as const;
