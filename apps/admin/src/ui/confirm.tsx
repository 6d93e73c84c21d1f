import { type ButtonProps, Text } from '@mantine/core';
import { z } from 'zod';
import { FormButton, rowButton } from './form';

/** What cannot be undone asks first. */
export function ConfirmButton({
  label,
  question,
  act,
  button = rowButton,
}: {
  label: string;
  question: string;
  act(): Promise<unknown>;
  button?: ButtonProps;
}) {
  return (
    <FormButton
      label={label}
      submitLabel={label}
      button={button}
      schema={z.unknown()}
      initial={{}}
      submit={act}
    >
      {() => <Text>{question}</Text>}
    </FormButton>
  );
}
