export const inventoryErrors = {} as const;

export const inventoryApi = {};
