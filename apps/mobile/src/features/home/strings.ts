export const es = {
  pasteHint: 'Del chat al carrito',
  listsHint: 'Una para cada obra',
  usual: 'Lo que compras seguido',
  lastQty: 'La última vez: {{qty}}',
  seeAll: 'Ver todas',
  seeAllCategories: 'Ver todas las categorías',
  emptyTitle: 'Estamos surtiendo el catálogo',
  emptyHint: 'Vuelve pronto, o llama a una sucursal.',
};

export const en: typeof es = {
  pasteHint: 'From chat to cart',
  listsHint: 'One for each job',
  usual: 'You buy these often',
  lastQty: 'Last time: {{qty}}',
  seeAll: 'See all',
  seeAllCategories: 'See all categories',
  emptyTitle: 'We are stocking the catalog',
  emptyHint: 'Come back soon, or call a branch.',
};
