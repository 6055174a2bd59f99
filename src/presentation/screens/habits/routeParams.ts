export type HabitsRouteParams = {
  /** `date` is any `IsoDate` of the week to show. */
  WeeklyReflection: { date?: string } | undefined;
};
