export const settingsErrors = {} as const;

export const settingsApi = {};
