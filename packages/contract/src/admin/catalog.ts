export const adminCatalogErrors = {} as const;

export const adminCatalogApi = {};
