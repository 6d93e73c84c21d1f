export const building = `desarmador = destornillador`;
