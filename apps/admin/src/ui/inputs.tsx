import { decimalPesos, parsePesos } from '@ferreteria/domain';
import { NumberInput, type NumberInputProps, TextInput, type TextInputProps } from '@mantine/core';
import { useState } from 'react';

type Numeric<Props> = Omit<Props, 'value' | 'onChange'> & {
  value?: number | null;
  onChange(value: number | null): void;
};

/** Typed in pesos and held in cents. Blank is null, and what is not an amount is NaN, which no schema accepts. */
export function PesosInput({ value = null, onChange, ...props }: Numeric<TextInputProps>) {
  const [typed, setTyped] = useState('');
  const centsOf = (text: string) => (text.trim() === '' ? null : (parsePesos(text) ?? Number.NaN));
  const shown = Object.is(centsOf(typed), value)
    ? typed
    : value === null || Number.isNaN(value)
      ? ''
      : decimalPesos(value);
  return (
    <TextInput
      {...props}
      leftSection="$"
      inputMode="decimal"
      value={shown}
      onChange={({ target }) => {
        setTyped(target.value);
        onChange(centsOf(target.value));
      }}
    />
  );
}

export function WholeInput({ value, onChange, ...props }: Numeric<NumberInputProps>) {
  return (
    <NumberInput
      hideControls
      allowDecimal={false}
      {...props}
      value={value ?? ''}
      onChange={(typed) => onChange(typed === '' || typed === '-' ? null : Number(typed))}
    />
  );
}
