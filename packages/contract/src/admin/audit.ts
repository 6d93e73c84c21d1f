export const auditErrors = {} as const;

export const auditApi = {};
