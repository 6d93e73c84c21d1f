import type { Ref } from 'react';

export type CardHandle = {
  /** The gateway's token for what was typed; or undefined, with the reason showing beside the fields. */
  tokenize: () => Promise<{ token: string; funding?: string } | undefined>;
};

export type CardProps = { ref: Ref<CardHandle> };
export type StripeCardProps = CardProps & { publishableKey: string };
