export const refundsErrors = {} as const;

export const refundsApi = {};
