import { CardField, createPaymentMethod, StripeProvider } from '@stripe/stripe-react-native';
import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@/ui/input';
import { useColors } from '@/ui/theme';
import type { StripeCardProps } from './card-handle';

export default function StripeCard({ ref, publishableKey }: StripeCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [complete, setComplete] = useState(false);
  const [error, setError] = useState<string>();
  useImperativeHandle(ref, () => ({
    async tokenize() {
      const result = complete ? await createPaymentMethod({ paymentMethodType: 'Card' }) : undefined;
      const card = result?.paymentMethod;
      setError(card ? undefined : (result?.error?.localizedMessage ?? t('payment.incomplete')));
      return card && { token: card.id, funding: card.Card.funding?.toLowerCase() };
    },
  }));
  return (
    <StripeProvider publishableKey={publishableKey}>
      <FieldFrame label={t('payment.card')} error={error}>
        <CardField
          accessibilityLabel={t('payment.card')}
          postalCodeEnabled={false}
          onCardChange={(card) => setComplete(card.complete)}
          cardStyle={{
            backgroundColor: colors.surface,
            textColor: colors.onSurface,
            placeholderColor: colors.onSurfaceVariant,
          }}
          style={{ flex: 1, height: 48, margin: 3 }}
        />
      </FieldFrame>
    </StripeProvider>
  );
}
