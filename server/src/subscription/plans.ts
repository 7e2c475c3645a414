/** In order of price, which is their only difference. */
export const PLANS = ['basic', 'supporter', 'patron'] as const;

export type Plan = (typeof PLANS)[number];
