import { jobListName } from '@ferreteria/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { problemText } from '@/i18n/wording';
import { Button } from '@/ui/button';
import { useAppForm } from '@/ui/form';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';

const named = z.object({ name: jobListName });

type FormProps = { name?: string; onSave: (name: string) => Promise<unknown> };

export function NameForm({ name = '', onSave }: FormProps) {
  const { t } = useTranslation();
  const [error, setError] = useState<unknown>();
  const form = useAppForm({
    defaultValues: { name },
    validators: { onChange: named },
    onSubmit: ({ value }) => onSave(named.parse(value).name).catch(setError),
  });
  const submit = () => !form.state.isSubmitting && form.handleSubmit();
  return (
    <>
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            autoFocus
            label={t('lists.name')}
            placeholder={t('lists.nameExample')}
            enterKeyHint="done"
            onSubmitEditing={submit}
          />
        )}
      </form.AppField>
      {error ? <Notice tone="error" text={problemText(error)} /> : null}
      <form.Subscribe selector={(state) => state.isSubmitting}>
        {(busy) => <Button label={t('ui.save')} busy={busy} onPress={submit} />}
      </form.Subscribe>
    </>
  );
}

export function NameSheet({ title, onClose, ...form }: FormProps & { title: string; onClose: () => void }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <NameForm {...form} />
    </Sheet>
  );
}
