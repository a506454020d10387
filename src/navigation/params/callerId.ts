export type CallerIdParams = { CallerId: undefined };
