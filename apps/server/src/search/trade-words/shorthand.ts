export const shorthand = `desarmador = destornillador`;
