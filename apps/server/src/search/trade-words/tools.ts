export const tools = `desarmador = destornillador`;
