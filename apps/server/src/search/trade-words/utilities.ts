export const utilities = `desarmador = destornillador`;
