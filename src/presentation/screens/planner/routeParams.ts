export type PlannerRouteParams = {
  RecurringTasks: undefined;
};
