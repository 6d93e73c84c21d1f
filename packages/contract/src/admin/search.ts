export const searchErrors = {} as const;

export const searchApi = {};
