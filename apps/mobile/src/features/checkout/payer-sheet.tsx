import { email, text, type User } from '@ferreteria/contract';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { typing } from '@/features/auth/field-props';
import { useSchemaForm } from '@/ui/form';
import { FormSheet } from '@/ui/form-sheet';

const payer = z.object({ name: text(120).regex(/\S{2,}\s+.*\S{2,}/, 'full_name'), email });
export type Payer = z.infer<typeof payer>;

/** Some gateways issue a cash voucher only to a full name and an e-mail. */
export function PayerSheet({
  user,
  onPay,
  onClose,
}: {
  user: User;
  onPay: (payer: Payer) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const paying = useSchemaForm({
    schema: payer,
    defaultValues: { name: user.name, email: user.email ?? '' },
    onSubmit: onPay,
  });
  const { form } = paying;
  return (
    <FormSheet title={t('checkout.payerTitle')} of={paying} submitLabel={t('checkout.pay')} onClose={onClose}>
      <form.AppField name="name">
        {(field) => <field.TextField label={t('auth.name')} {...typing.name} />}
      </form.AppField>
      <form.AppField name="email">
        {(field) => <field.TextField label={t('auth.email')} {...typing.email} />}
      </form.AppField>
    </FormSheet>
  );
}
