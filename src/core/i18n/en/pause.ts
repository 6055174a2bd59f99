export const pause = {};
