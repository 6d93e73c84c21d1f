export const importingErrors = {} as const;

export const importingApi = {};
