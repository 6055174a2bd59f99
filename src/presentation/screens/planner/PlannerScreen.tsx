export function PlannerScreen(): null {
  return null;
}
