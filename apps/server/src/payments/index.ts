export type { Charge, ChargeRequest, Notice, PaymentGateway, PaymentSource } from './gateway';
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
