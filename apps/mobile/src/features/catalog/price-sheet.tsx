import { decimalPesos, parsePesos } from '@ferreteria/domain';
import { useTranslation } from 'react-i18next';

import { z } from 'zod';
import { Button } from '@/ui/button';
import { useSchemaForm } from '@/ui/form';
import { layout, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';

export type PriceRange = { minPriceCents?: number; maxPriceCents?: number };

const limit = z
  .string()
  .trim()
  .refine((typed) => typed === '' || parsePesos(typed) !== null, 'amount_invalid')
  .transform((typed) => parsePesos(typed) ?? undefined);

const typedRange = z
  .object({ minPriceCents: limit, maxPriceCents: limit })
  .refine(({ minPriceCents = 0, maxPriceCents = Infinity }) => minPriceCents <= maxPriceCents, {
    path: ['maxPriceCents'],
    error: 'range_reversed',
  });

const asTyped = (cents?: number) => (cents === undefined ? '' : decimalPesos(cents));

type Props = { range: PriceRange; onChoose: (range: PriceRange) => void; onClose: () => void };

export function PriceSheet({ range, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const { form, submit } = useSchemaForm({
    defaultValues: {
      minPriceCents: asTyped(range.minPriceCents),
      maxPriceCents: asTyped(range.maxPriceCents),
    },
    schema: typedRange,
    onSubmit: onChoose,
  });

  const footer = (
    <>
      <Button label={t('catalog.apply')} onPress={submit} />
      <Button
        kind="text"
        label={t('catalog.anyPrice')}
        onPress={() => onChoose({ minPriceCents: undefined, maxPriceCents: undefined })}
      />
    </>
  );
  return (
    <Sheet title={t('catalog.price')} onClose={onClose} footer={footer}>
      <Row gap="md" style={layout.top}>
        {(['minPriceCents', 'maxPriceCents'] as const).map((name) => (
          <form.AppField key={name} name={name}>
            {(field) => (
              <field.TextField
                label={t(`catalog.${name}`)}
                placeholder="$"
                inputMode="decimal"
                onSubmitEditing={submit}
                style={layout.fill}
              />
            )}
          </form.AppField>
        ))}
      </Row>
    </Sheet>
  );
}
