import { type AnyFormApi, useStore } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure } from './action';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

type Props = {
  title: string;
  of: { form: Pick<AnyFormApi, 'store'>; submit: () => void; busy: boolean; error?: unknown };
  submitLabel?: string;
  onClose: () => void;
  children: ReactNode;
};

/** A form in a sheet, which asks before throwing away what was typed. */
export function FormSheet({
  title,
  of: { form, submit, busy, error },
  submitLabel,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  const edited = useStore(form.store, (state) => !state.isDefaultValue);
  const [leaving, setLeaving] = useState(false);
  const footer = leaving ? (
    <>
      <Text variant="titleMedium" role="alert">
        {t('ui.discardQuestion')}
      </Text>
      <Button kind="danger" label={t('ui.discard')} onPress={onClose} />
      <Button kind="outlined" label={t('ui.keepEditing')} onPress={() => setLeaving(false)} />
    </>
  ) : (
    <>
      <Failure error={error} />
      <Button label={submitLabel ?? t('ui.save')} busy={busy} onPress={submit} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={() => (edited ? setLeaving(true) : onClose())}>
      {children}
    </Sheet>
  );
}
