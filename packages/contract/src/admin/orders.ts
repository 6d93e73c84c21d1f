export const counterErrors = {} as const;

export const counterApi = {};
