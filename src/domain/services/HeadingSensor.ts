export type HeadingSensor = object;
