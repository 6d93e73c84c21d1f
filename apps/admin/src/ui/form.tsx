import { fieldCodes } from '@ferreteria/contract';
import { Alert, Button, type ButtonProps, Group, Modal, Stack } from '@mantine/core';
import { type UseFormReturnType, useForm } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { problemOf } from '../api/client';
import { refreshAll, useProblemText } from '../api/hooks';
import { useGeneralWords, useProblemWords } from '../i18n/general';

export type Fields<Values> = UseFormReturnType<Values>;

type FormProps<Values, Valid> = {
  /** The contract's schema: the form checks what the server will. */
  schema: z.ZodType<Valid>;
  initial: Values;
  submit(valid: Valid): Promise<unknown>;
  submitLabel?: string;
  danger?: boolean;
  /** No toast on success. */
  quiet?: boolean;
  /** Keeps the button in view under a long form. */
  pinned?: boolean;
  children?(form: Fields<Values>): ReactNode;
};

export function Form<Values extends Record<string, unknown>, Valid>({
  schema,
  initial,
  submit,
  submitLabel,
  danger,
  quiet,
  pinned,
  children,
  onDone,
}: FormProps<Values, Valid> & { onDone?(): void }) {
  const general = useGeneralWords();
  const problems = useProblemWords();
  const problemText = useProblemText();
  const worded = (codes: Record<string, string> = {}) =>
    Object.fromEntries(
      Object.entries(codes).map(([field, code]) => [field, problems.maybe(code) ?? problems('invalid')]),
    );
  const form = useForm<Values>({
    initialValues: initial,
    validate: (values) => worded(fieldCodes(schema.safeParse(values).error?.issues ?? [])),
  });
  const saving = useMutation({
    mutationFn: () => submit(schema.parse(form.getValues())),
    async onSuccess(saved) {
      const { version } = Object(saved);
      if (version !== undefined) form.setValues((values) => ({ ...values, version }));
      if (!quiet) notifications.show({ message: general('saved'), color: 'green', withCloseButton: false });
      onDone?.();
      await refreshAll();
    },
    onError: (error) => form.setErrors(worded(problemOf(error).fields)),
  });
  const markedFields = Object.keys(form.errors).length > 0;

  return (
    <form noValidate onSubmit={form.onSubmit(() => saving.mutate())}>
      <Stack>
        {children?.(form)}
        {(markedFields || (saving.error && !problemOf(saving.error).fields)) && (
          <Alert color="red" p="xs">
            {markedFields ? general('checkFields') : problemText(saving.error)}
            {problemOf(saving.error).code === 'stale_edit' && (
              <Button variant="default" size="xs" ml="sm" onClick={() => window.location.reload()}>
                {general('reload')}
              </Button>
            )}
          </Alert>
        )}
        <Group
          justify="flex-end"
          {...(pinned && { pos: 'sticky', bottom: 0, py: 'sm', bg: 'var(--page)', style: { zIndex: 5 } })}
        >
          <Button type="submit" color={danger ? '#b3261e' : undefined} loading={saving.isPending}>
            {submitLabel ?? general('save')}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}

/** A button that opens a form, or with no fields a question, in a dialog. */
export function FormButton<Values extends Record<string, unknown>, Valid>({
  label,
  title = label,
  button,
  wide,
  ...form
}: FormProps<Values, Valid> & { label: string; title?: string; button?: ButtonProps; wide?: boolean }) {
  const general = useGeneralWords();
  const [opened, { open, close }] = useDisclosure();
  return (
    <>
      <Button variant="default" {...button} onClick={open}>
        {label}
      </Button>
      <Modal
        opened={opened}
        onClose={close}
        title={title}
        size={wide ? 'lg' : 'md'}
        closeOnClickOutside={false}
        closeButtonProps={{ 'aria-label': general('close') }}
        transitionProps={{ duration: 0 }}
      >
        <Form {...form} onDone={close} />
      </Modal>
    </>
  );
}

export const rowButton: ButtonProps = { size: 'compact-sm' };
export const mainButton: ButtonProps = { variant: 'filled' };
