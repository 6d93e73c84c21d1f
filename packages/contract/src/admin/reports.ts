export const reportsErrors = {} as const;

export const reportsApi = {};
