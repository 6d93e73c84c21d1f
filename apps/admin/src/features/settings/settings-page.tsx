import { adminApi } from '@ferreteria/contract/admin';
import { Button, Checkbox, FileButton, NativeSelect, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { call } from '../../api/client';
import { useAction, useApi } from '../../api/hooks';
import { useGeneralWords } from '../../i18n/general';
import { Form } from '../../ui/form';
import { PesosInput, WholeInput } from '../../ui/inputs';
import { Loaded, Page, Panel } from '../../ui/page';
import { ApiKeys } from './api-keys';
import { CarrierFields, TownFields } from './shipping-fields';
import { useWords } from './words';

const timeZones = [
  'Mexico_City',
  'Monterrey',
  'Merida',
  'Cancun',
  'Chihuahua',
  'Ciudad_Juarez',
  'Hermosillo',
  'Mazatlan',
  'Bahia_Banderas',
  'Matamoros',
  'Ojinaga',
  'Tijuana',
].map((city) => `America/${city}`);
const columns = { base: 2, sm: 4 };

export default function SettingsPage() {
  const t = useWords();
  const general = useGeneralWords();
  const query = useApi(adminApi.getSettings, {});
  const logo = useAction(adminApi.saveLogo);
  const changeLogo = (
    <FileButton accept="image/*" onChange={(file) => file && logo.mutate({ file })}>
      {(props) => (
        <Button variant="default" loading={logo.isPending} {...props}>
          {t('logo')}
        </Button>
      )}
    </FileButton>
  );
  return (
    <Page title={t('settings')} actions={changeLogo}>
      <Loaded query={query}>
        {(settings) =>
          query.isFetchedAfterMount && (
            <Form
              pinned
              schema={adminApi.saveSettings.body}
              initial={settings}
              submit={(body) => call(adminApi.saveSettings, { body })}
            >
              {(form) => (
                <>
                  <Panel title={t('store')}>
                    <SimpleGrid cols={columns}>
                      <TextInput label={general('name')} {...form.getInputProps('name')} />
                      <TextInput type="color" label={t('colour')} {...form.getInputProps('colour')} />
                      <NativeSelect
                        label={t('timeZone')}
                        data={[...new Set([...timeZones, settings.timeZone])]}
                        {...form.getInputProps('timeZone')}
                      />
                      <TextInput label={t('rfc')} {...form.getInputProps('rfc')} />
                    </SimpleGrid>
                  </Panel>
                  <Panel title={t('fulfilment')}>
                    <SimpleGrid cols={columns}>
                      {(['deliveryFeeCents', 'freeDeliveryFromCents', 'heavyPerTonneCents'] as const).map(
                        (field) => (
                          <PesosInput key={field} label={t(field)} {...form.getInputProps(field)} />
                        ),
                      )}
                      {(
                        [
                          'heavyAboveKg',
                          'deliveryDays',
                          'pickupReadyHours',
                          'uncollectedAfterDays',
                          'safetyQty',
                        ] as const
                      ).map((field) => (
                        <WholeInput key={field} label={t(field)} {...form.getInputProps(field)} />
                      ))}
                    </SimpleGrid>
                  </Panel>
                  <Panel title={t('payments')}>
                    <SimpleGrid cols={columns}>
                      {(['installmentMinCents', 'cashLimitCents'] as const).map((field) => (
                        <PesosInput key={field} label={t(field)} {...form.getInputProps(field)} />
                      ))}
                      <WholeInput label={t('ivaPercent')} {...form.getInputProps('ivaPercent')} />
                    </SimpleGrid>
                    <Checkbox
                      label={t('invoiceAfterPurchase')}
                      {...form.getInputProps('invoiceAfterPurchase', { type: 'checkbox' })}
                    />
                  </Panel>
                  <TownFields form={form} />
                  <CarrierFields form={form} />
                  <Panel title={t('privacy')}>
                    <SimpleGrid cols={{ base: 1, sm: 2 }}>
                      <Textarea label={t('spanish')} rows={10} {...form.getInputProps('privacyNotice.es')} />
                      <Textarea label={t('english')} rows={10} {...form.getInputProps('privacyNotice.en')} />
                    </SimpleGrid>
                  </Panel>
                </>
              )}
            </Form>
          )
        }
      </Loaded>
      <ApiKeys />
    </Page>
  );
}
