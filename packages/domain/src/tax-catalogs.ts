import type { TaxpayerKind } from './rfc';

// The codes and official names are those of the SAT's CFDI 4.0 catalogues, which are in the public domain.
type Regime = { code: string; name: string; only?: TaxpayerKind; deducts?: true };

export const taxRegimes: readonly Regime[] = [
  { code: '601', name: 'General de Ley Personas Morales', only: 'company', deducts: true },
  { code: '603', name: 'Personas Morales con Fines no Lucrativos', only: 'company', deducts: true },
  { code: '605', name: 'Sueldos y Salarios e Ingresos Asimilados a Salarios', only: 'person' },
  { code: '606', name: 'Arrendamiento', only: 'person', deducts: true },
  { code: '607', name: 'Régimen de Enajenación o Adquisición de Bienes', only: 'person' },
  { code: '608', name: 'Demás ingresos', only: 'person' },
  { code: '610', name: 'Residentes en el Extranjero sin Establecimiento Permanente en México' },
  { code: '611', name: 'Ingresos por Dividendos (socios y accionistas)', only: 'person' },
  {
    code: '612',
    name: 'Personas Físicas con Actividades Empresariales y Profesionales',
    only: 'person',
    deducts: true,
  },
  { code: '614', name: 'Ingresos por intereses', only: 'person' },
  { code: '615', name: 'Régimen de los ingresos por obtención de premios', only: 'person' },
  { code: '616', name: 'Sin obligaciones fiscales', only: 'person' },
  {
    code: '620',
    name: 'Sociedades Cooperativas de Producción que optan por diferir sus ingresos',
    only: 'company',
    deducts: true,
  },
  { code: '621', name: 'Incorporación Fiscal', only: 'person', deducts: true },
  {
    code: '622',
    name: 'Actividades Agrícolas, Ganaderas, Silvícolas y Pesqueras',
    only: 'company',
    deducts: true,
  },
  { code: '623', name: 'Opcional para Grupos de Sociedades', only: 'company', deducts: true },
  { code: '624', name: 'Coordinados', only: 'company', deducts: true },
  {
    code: '625',
    name: 'Régimen de las Actividades Empresariales con ingresos a través de Plataformas Tecnológicas',
    only: 'person',
    deducts: true,
  },
  { code: '626', name: 'Régimen Simplificado de Confianza', deducts: true },
];

export const cfdiUses: readonly { code: string; name: string }[] = [
  { code: 'G01', name: 'Adquisición de mercancías' },
  { code: 'G03', name: 'Gastos en general' },
  { code: 'I01', name: 'Construcciones' },
  { code: 'I02', name: 'Mobiliario y equipo de oficina por inversiones' },
  { code: 'I03', name: 'Equipo de transporte' },
  { code: 'I04', name: 'Equipo de cómputo y accesorios' },
  { code: 'I05', name: 'Dados, troqueles, moldes, matrices y herramental' },
  { code: 'I06', name: 'Comunicaciones telefónicas' },
  { code: 'I07', name: 'Comunicaciones satelitales' },
  { code: 'I08', name: 'Otra maquinaria y equipo' },
  { code: 'S01', name: 'Sin efectos fiscales' },
];

export function regimesFor(kind: TaxpayerKind): Regime[] {
  return taxRegimes.filter(({ only = kind }) => only === kind);
}

export function usesFor(regimeCode: string) {
  const deducts = taxRegimes.find((regime) => regime.code === regimeCode)?.deducts;
  return cfdiUses.filter((use) => deducts || use.code === 'S01');
}
