import type { Settings } from '@ferreteria/contract/admin';
import { Group, Paper, Stack, TextInput } from '@mantine/core';
import { useGeneralWords } from '../../i18n/general';
import type { Fields } from '../../ui/form';
import { PesosInput, WholeInput } from '../../ui/inputs';
import { Panel } from '../../ui/page';
import { Repeater } from './repeater';
import { useWords } from './words';

type Props = { form: Fields<Settings & { version: number }> };

const range = { from: '', to: '' };
const zone = { from: '01000', to: '99999', firstKgCents: null, extraKgCents: null, etaDays: 3 };

function PostalRange({ form, path }: Props & { path: string }) {
  const t = useWords();
  return (['from', 'to'] as const).map((end) => (
    <TextInput
      key={end}
      label={t(end)}
      inputMode="numeric"
      style={{ flex: 1 }}
      {...form.getInputProps(`${path}.${end}`)}
    />
  ));
}

export function TownFields({ form }: Props) {
  const t = useWords();
  const { towns } = form.values;
  return (
    <Panel title={t('towns')}>
      <Repeater
        form={form}
        path="towns"
        count={towns.length}
        blank={{ name: '', state: '', postalRanges: [range] }}
        addLabel={t('addTown')}
      >
        {(town, index) => (
          <Paper withBorder p="xs">
            <Group align="flex-start">
              <TextInput label={t('town')} {...form.getInputProps(`${town}.name`)} />
              <TextInput label={t('state')} {...form.getInputProps(`${town}.state`)} />
              <Repeater
                form={form}
                path={`${town}.postalRanges`}
                count={towns[index]?.postalRanges.length ?? 0}
                blank={range}
                addLabel={t('addRange')}
              >
                {(path) => (
                  <Group wrap="nowrap" align="flex-start">
                    <PostalRange form={form} path={path} />
                  </Group>
                )}
              </Repeater>
            </Group>
          </Paper>
        )}
      </Repeater>
    </Panel>
  );
}

export function CarrierFields({ form }: Props) {
  const t = useWords();
  const general = useGeneralWords();
  const { carriers } = form.values;
  return (
    <Panel title={t('carriers')} hint={t('carriersHint')}>
      <Repeater
        form={form}
        path="carriers"
        count={carriers.length}
        blank={{ name: '', service: '', trackingUrl: '', maxKg: 68, zones: [zone] }}
        addLabel={t('addCarrier')}
      >
        {(carrier, index) => (
          <Paper withBorder p="xs">
            <Stack gap="xs">
              <Group grow align="flex-start">
                <TextInput label={general('name')} {...form.getInputProps(`${carrier}.name`)} />
                <TextInput label={t('service')} {...form.getInputProps(`${carrier}.service`)} />
                <WholeInput label={t('maxKg')} {...form.getInputProps(`${carrier}.maxKg`)} />
              </Group>
              <TextInput label={t('trackingUrl')} {...form.getInputProps(`${carrier}.trackingUrl`)} />
              <Repeater
                form={form}
                path={`${carrier}.zones`}
                count={carriers[index]?.zones.length ?? 0}
                blank={zone}
                addLabel={t('addZone')}
              >
                {(path) => (
                  <Group wrap="nowrap" align="flex-start" gap="xs">
                    <PostalRange form={form} path={path} />
                    {(['firstKgCents', 'extraKgCents'] as const).map((fee) => (
                      <PesosInput
                        key={fee}
                        label={t(fee)}
                        style={{ flex: 1 }}
                        {...form.getInputProps(`${path}.${fee}`)}
                      />
                    ))}
                    <WholeInput label={t('etaDays')} w={70} {...form.getInputProps(`${path}.etaDays`)} />
                  </Group>
                )}
              </Repeater>
            </Stack>
          </Paper>
        )}
      </Repeater>
    </Panel>
  );
}
