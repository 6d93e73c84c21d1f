import { CardElement, Elements, useElements, useStripe } from '@stripe/react-stripe-js';
import { loadStripe } from '@stripe/stripe-js/pure';
import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/wording';
import { FieldFrame } from '@/ui/input';
import { useColors } from '@/ui/theme';
import type { CardProps, StripeCardProps } from './card-handle';

export default function StripeCard({ ref, publishableKey }: StripeCardProps) {
  const locale = useLanguage() === 'es' ? 'es-419' : 'en';
  const [stripe] = useState(() => loadStripe(publishableKey, { locale }).catch(() => null));
  return (
    <Elements stripe={stripe}>
      <CardFrame ref={ref} />
    </Elements>
  );
}

function CardFrame({ ref }: CardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const stripe = useStripe();
  const elements = useElements();
  const [error, setError] = useState<string>();
  useImperativeHandle(ref, () => ({
    async tokenize() {
      const card = elements?.getElement(CardElement);
      const result = card && (await stripe?.createPaymentMethod({ type: 'card', card }));
      const method = result?.paymentMethod;
      setError(method ? undefined : (result?.error?.message ?? t('errors.server')));
      return method && { token: method.id, funding: method.card?.funding };
    },
  }));
  const base = {
    fontSize: '16px',
    color: colors.onSurface,
    '::placeholder': { color: colors.onSurfaceVariant },
  };
  return (
    <FieldFrame label={t('payment.card')} error={error}>
      <div style={{ flex: 1, padding: 14, minHeight: 20 }}>
        <CardElement
          options={{ hidePostalCode: true, disableLink: true, style: { base } }}
          onChange={(event) => setError(event.error?.message)}
        />
      </div>
    </FieldFrame>
  );
}
