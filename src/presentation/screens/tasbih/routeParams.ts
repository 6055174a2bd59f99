export type TasbihRouteParams = Record<never, never>;
