const statesByPrefix: readonly (readonly [from: number, to: number, state: string])[] = [
  [1, 16, 'Ciudad de México'],
  [20, 20, 'Aguascalientes'],
  [21, 22, 'Baja California'],
  [23, 23, 'Baja California Sur'],
  [24, 24, 'Campeche'],
  [25, 27, 'Coahuila'],
  [28, 28, 'Colima'],
  [29, 30, 'Chiapas'],
  [31, 33, 'Chihuahua'],
  [34, 35, 'Durango'],
  [36, 38, 'Guanajuato'],
  [39, 41, 'Guerrero'],
  [42, 43, 'Hidalgo'],
  [44, 49, 'Jalisco'],
  [50, 57, 'Estado de México'],
  [58, 61, 'Michoacán'],
  [62, 62, 'Morelos'],
  [63, 63, 'Nayarit'],
  [64, 67, 'Nuevo León'],
  [68, 71, 'Oaxaca'],
  [72, 75, 'Puebla'],
  [76, 76, 'Querétaro'],
  [77, 77, 'Quintana Roo'],
  [78, 79, 'San Luis Potosí'],
  [80, 82, 'Sinaloa'],
  [83, 85, 'Sonora'],
  [86, 86, 'Tabasco'],
  [87, 89, 'Tamaulipas'],
  [90, 90, 'Tlaxcala'],
  [91, 96, 'Veracruz'],
  [97, 97, 'Yucatán'],
  [98, 99, 'Zacatecas'],
];

/** The state that a postal code's first two digits stand for; undefined for unused prefixes. */
export function stateOfPostalCode(postalCode: string): string | undefined {
  const prefix = Number(postalCode.slice(0, 2));
  return statesByPrefix.find(([from, to]) => prefix >= from && prefix <= to)?.[2];
}

/** The postal code alone decides local delivery: people spell towns in many ways. */
export function servedTown<Town extends { postalRanges: readonly { from: string; to: string }[] }>(
  towns: readonly Town[],
  postalCode: string,
): Town | undefined {
  return towns.find((town) =>
    town.postalRanges.some(({ from, to }) => postalCode >= from && postalCode <= to),
  );
}
