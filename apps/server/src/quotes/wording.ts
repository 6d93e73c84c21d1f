const es = {
  locale: 'es-MX',
  file: 'cotizacion',
  quote: 'Cotización',
  headings: ['Cant.', 'Producto', 'Precio', 'Importe'],
  base: 'Antes de IVA',
  terms:
    'Precios en pesos mexicanos con IVA incluido, a la fecha de esta cotización y sujetos a existencia. No incluye envío; recoger en sucursal es gratis.',
  leftOut: (count: number) => `Productos que ya no están a la venta y no se incluyen: ${count}.`,
  page: (page: number, pages: number) => `Página ${page} de ${pages}`,
};

const en: typeof es = {
  locale: 'en-US',
  file: 'quote',
  quote: 'Quote',
  headings: ['Qty', 'Product', 'Price', 'Amount'],
  base: 'Before IVA',
  terms:
    'Prices are in Mexican pesos and include IVA, as of this date and while stock lasts. Shipping is not included; pickup at a branch is free.',
  leftOut: (count) => `Products left out because they are no longer on sale: ${count}.`,
  page: (page, pages) => `Page ${page} of ${pages}`,
};

export const wording = { es, en };
