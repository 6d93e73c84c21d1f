import type { Language } from '@ferreteria/contract';
import type { OrderState } from '@ferreteria/domain';

type Wording = {
  order: string;
  states: Record<OrderState, string>;
  received: string;
  shipping: string;
  total: string;
  voucher(reference: string, expiry: string): string;
  pickup(code: string, branch: string): string;
};

export const wording: Record<Language, Wording> = {
  es: {
    order: 'Pedido',
    states: {
      awaiting_payment: 'Tu ficha de pago está lista.',
      paid: 'Recibimos tu pago.',
      preparing: 'Estamos surtiendo tu pedido.',
      ready_for_pickup: 'Tu pedido está listo para recoger.',
      out_for_delivery: 'Tu pedido va en camino.',
      shipped: 'Enviamos tu pedido por paquetería.',
      delivered: 'Entregamos tu pedido.',
      picked_up: 'Recogiste tu pedido. ¡Gracias!',
      cancelled: 'Tu pedido se canceló.',
    },
    received: 'Gracias por tu compra.',
    shipping: 'Envío',
    total: 'Total con IVA',
    voucher: (reference, expiry) => `Paga en efectivo con la referencia ${reference} antes del ${expiry}.`,
    pickup: (code, branch) => `Para recoger en ${branch}, muestra el código ${code}.`,
  },
  en: {
    order: 'Order',
    states: {
      awaiting_payment: 'Your payment voucher is ready.',
      paid: 'We received your payment.',
      preparing: 'We are preparing your order.',
      ready_for_pickup: 'Your order is ready for pickup.',
      out_for_delivery: 'Your order is on its way.',
      shipped: 'Your order has shipped.',
      delivered: 'Your order was delivered.',
      picked_up: 'You picked up your order. Thank you!',
      cancelled: 'Your order was cancelled.',
    },
    received: 'Thank you for your order.',
    shipping: 'Shipping',
    total: 'Total with VAT',
    voucher: (reference, expiry) => `Pay in cash with reference ${reference} before ${expiry}.`,
    pickup: (code, branch) => `To pick up at ${branch}, show the code ${code}.`,
  },
};
