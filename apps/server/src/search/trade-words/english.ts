export const english = `desarmador = destornillador`;
