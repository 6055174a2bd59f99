export type TasbihRouteParams = { Tasbih: undefined };
