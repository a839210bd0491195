export const PLANS = ['free', 'essential', 'enterprise', 'ultimate'] as const;
export type Plan = (typeof PLANS)[number];
