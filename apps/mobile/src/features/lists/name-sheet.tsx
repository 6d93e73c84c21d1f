import { jobListName } from '@ferreteria/contract';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Failure } from '@/ui/action';
import { Button } from '@/ui/button';
import { useSchemaForm } from '@/ui/form';
import { Sheet } from '@/ui/sheet';

const named = z.object({ name: jobListName });

type FormProps = { name?: string; onSave: (name: string) => Promise<unknown> };

export function NameForm({ name = '', onSave }: FormProps) {
  const { t } = useTranslation();
  const { form, submit, busy, error } = useSchemaForm({
    schema: named,
    defaultValues: { name },
    onSubmit: (parsed) => onSave(parsed.name),
  });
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
      <Failure error={error} />
      <Button label={t('ui.save')} busy={busy} onPress={submit} />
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
