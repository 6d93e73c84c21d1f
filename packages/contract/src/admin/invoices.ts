export const adminInvoicesErrors = {} as const;

export const adminInvoicesApi = {};
