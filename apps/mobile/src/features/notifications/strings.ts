export const es = {
  title: 'Notificaciones',
  hint: 'Te avisamos cuando tu pedido avanza',
  channel: 'Pedidos',
  blocked: 'El teléfono las tiene bloqueadas. Permítelas en sus ajustes.',
  openSettings: 'Abrir ajustes',
};

export const en: typeof es = {
  title: 'Notifications',
  hint: 'We tell you when your order moves',
  channel: 'Orders',
  blocked: 'The phone is blocking them. Allow them in its settings.',
  openSettings: 'Open settings',
};
