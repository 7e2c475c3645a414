export type MapComponents = object;
