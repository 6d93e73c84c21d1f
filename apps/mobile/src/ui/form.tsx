import { fieldCodes } from '@ferreteria/contract';
import {
  type AnyFieldApi,
  type AnyFormApi,
  createFormHook,
  createFormHookContexts,
  useStore,
} from '@tanstack/react-form';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import { problemOf } from '@/api/problem';
import { fieldErrorText } from '@/i18n/wording';
import { useAction } from './action';
import { Icon } from './icon';
import { FieldFrame, Input, type InputProps } from './input';
import { layout } from './layout';
import { ChoiceRow } from './rows';
import { Sheet } from './sheet';
import { Text } from './text';
import { minTarget, space } from './theme';
import { Touchable } from './touchable';

const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

/** A field's first error, held back until the customer has left it or tried to send the form. */
function useShownError(field: AnyFieldApi): string | undefined {
  const submitted = useStore(field.form.store, (state) => state.submissionAttempts > 0);
  const { errors, isBlurred, isDirty } = useStore(field.store, (state) => state.meta);
  return errors[0] && (submitted || (isBlurred && isDirty)) ? fieldErrorText(errors[0]) : undefined;
}

function TextField({ format, ...input }: InputProps & { format?: (typed: string) => string }) {
  const field = useFieldContext<string>();
  return (
    <Input
      value={field.state.value}
      error={useShownError(field)}
      onChangeText={(typed) => field.handleChange(format ? format(typed) : typed)}
      onBlur={field.handleBlur}
      {...input}
    />
  );
}

function CheckboxField({ label, detail }: { label: string; detail?: string }) {
  const field = useFieldContext<boolean>();
  const checked = field.state.value;
  return (
    <ChoiceRow
      bare
      role="checkbox"
      title={label}
      detail={detail}
      checked={checked}
      onPress={() => field.handleChange(!checked)}
    />
  );
}

type SelectProps = {
  label: string;
  options: readonly { value: string; label: string; detail?: string }[];
  placeholder?: string;
  hint?: string;
};

function SelectField({ label, options, placeholder, hint }: SelectProps) {
  const field = useFieldContext<string>();
  const [open, setOpen] = useState(false);
  const chosen = options.find(({ value }) => value === field.state.value);
  const choose = (value: string) => {
    field.handleChange(value);
    field.handleBlur();
    setOpen(false);
  };
  return (
    <FieldFrame label={label} error={useShownError(field)} hint={hint}>
      <Touchable
        aria-label={chosen ? `${label}: ${chosen.label}` : label}
        onPress={() => setOpen(true)}
        style={styles.select}
      >
        <Text variant="bodyLarge" tone={chosen ? 'plain' : 'muted'} style={layout.fill}>
          {chosen?.label ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={20} />
      </Touchable>
      {open && (
        <Sheet flush title={label} onClose={() => setOpen(false)}>
          {options.map((option) => (
            <ChoiceRow
              key={option.value}
              title={option.label}
              detail={option.detail}
              checked={option === chosen}
              onPress={() => choose(option.value)}
            />
          ))}
        </Sheet>
      )}
    </FieldFrame>
  );
}

const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { TextField, CheckboxField, SelectField },
  formComponents: {},
});

/** Puts the server's refusals under their fields until each is edited; false if it named none of them. */
function showFieldErrors(form: AnyFormApi, error: unknown): boolean {
  const problem = problemOf(error);
  const refused = Object.entries((problem.kind === 'refused' && problem.fields) || {}).filter(([name]) =>
    form.getFieldMeta(name),
  );
  for (const [name, code] of refused) {
    form.setFieldMeta(name, (meta) => ({ ...meta, errorMap: { ...meta.errorMap, onSubmit: code } }));
  }
  return refused.length > 0;
}

type FormOptions<Values, Parsed> = {
  schema: z.ZodType<Parsed>;
  defaultValues: Values;
  onSubmit?: (parsed: Parsed) => unknown;
};

/** A form checked by one of the contract's schemas, whose refusals land under their fields or in `error`. */
export function useSchemaForm<Values, Parsed>({
  schema,
  defaultValues,
  onSubmit,
}: FormOptions<Values, Parsed>) {
  const form = useAppForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validators: {
      onChange: ({ value }) => {
        const { error } = schema.safeParse(value);
        return error && { fields: fieldCodes(error.issues) };
      },
    },
  });
  /** The parsed values; or undefined, with the errors now showing. */
  const validated = async () => {
    await form.handleSubmit();
    return schema.safeParse(form.state.values).data;
  };
  const { run, busy, error } = useAction(async () => {
    const parsed = await validated();
    try {
      if (parsed) await onSubmit?.(parsed);
    } catch (problem) {
      if (!showFieldErrors(form, problem)) throw problem;
    }
  });
  return { form, validated, submit: () => void run(), busy, error };
}

const styles = StyleSheet.create({
  select: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: minTarget,
    padding: space.md,
  },
});
