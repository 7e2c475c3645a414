/** The plans differ in price only. */
export const PLANS = ['basic', 'supporter', 'patron'] as const;

export type Plan = (typeof PLANS)[number];
