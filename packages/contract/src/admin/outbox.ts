export const outboxErrors = {} as const;

export const outboxApi = {};
