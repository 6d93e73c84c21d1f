export type SmsSender = { send(message: { phone: string; text: string }): Promise<void> };

export type Mailer = {
  send(message: { to: string; subject: string; text: string }): Promise<void>;
  /** For a sender that keeps what it sends, as the demo's outbox does: erases these recipients' messages. */
  forget?(recipients: readonly string[]): Promise<void>;
};

export type Push = { token: string; title: string; body: string; data: { url: string; orderId: string } };

export type PushSender = {
  /** Tokens whose app is gone are `dead`. The fate of the others is known later, by their tickets. */
  send(pushes: readonly Push[]): Promise<{ dead: string[]; tickets: { id: string; token: string }[] }>;
  /** Of these tickets, those whose app turned out to be gone. */
  deadTickets(ids: readonly string[]): Promise<string[]>;
};

export type Senders = { sms: SmsSender | null; mailer: Mailer | null; push: PushSender | null };
