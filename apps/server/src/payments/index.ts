export type { Charge, ChargeRequest, PaymentGateway, PaymentSource } from './gateway';
export {
  addRefund,
  changePayment,
  changeRefund,
  forgetRefundReasons,
  type Payment,
  readChargedBackCents,
  readPayment,
  readRefund,
  startPayment,
} from './records';
