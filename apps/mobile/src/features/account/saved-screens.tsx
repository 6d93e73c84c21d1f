import { Redirect } from 'expo-router';
import { type ComponentType, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { CardEntry } from '@/features/payment/card-entry';
import type { CardHandle } from '@/features/payment/card-handle';
import { useUser } from '@/state/hooks';
import { Failure, useAction } from '@/ui/action';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { AddressSheet } from './address-sheet';
import { addressText, useAddressesQuery, useDeleteAddressMutation } from './addresses';
import { describeCard, useCardsQuery, useDeleteCardMutation, useSaveCardMutation } from './cards';
import { SavedItems } from './saved-items';
import { TaxSheet } from './tax-form';
import { describeTaxData, useDeleteTaxProfileMutation, useTaxProfilesQuery } from './tax-profiles';

const signedIn = (Page: ComponentType) =>
  function SignedIn() {
    return useUser() ? <Page /> : <Redirect href="/account" />;
  };

export const AddressesScreen = signedIn(function Addresses() {
  const query = useAddressesQuery();
  const [remove] = useDeleteAddressMutation();
  return (
    <SavedItems
      editable
      section="addresses"
      icon="pin"
      query={query}
      describe={(address) => ({ title: address.label, detail: addressText(address) })}
      onDelete={(id) => remove(id).unwrap()}
      editor={(address, close) => <AddressSheet address={address} onSaved={close} onClose={close} />}
    />
  );
});

export const TaxProfilesScreen = signedIn(function TaxProfiles() {
  const query = useTaxProfilesQuery();
  const [remove] = useDeleteTaxProfileMutation();
  return (
    <SavedItems
      editable
      section="tax"
      icon="invoice"
      query={query}
      describe={describeTaxData}
      onDelete={(id) => remove(id).unwrap()}
      editor={(profile, close) => (
        <TaxSheet id={profile?.id} data={profile} onSaved={close} onClose={close} />
      )}
    />
  );
});

export const CardsScreen = signedIn(function Cards() {
  const query = useCardsQuery();
  const [remove] = useDeleteCardMutation();
  return (
    <SavedItems
      section="cards"
      icon="card"
      query={query}
      describe={describeCard}
      onDelete={(id) => remove(id).unwrap()}
      editor={(_, close) => <CardSheet onClose={close} />}
    />
  );
});

function CardSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const entry = useRef<CardHandle>(null);
  const [save] = useSaveCardMutation();
  const { run, busy, error } = useAction(async () => {
    const card = await entry.current?.tokenize();
    if (card) await save(card.token).unwrap().then(onClose);
  });
  return (
    <Sheet
      title={t('account.cards.add')}
      onClose={onClose}
      footer={<Button label={t('ui.save')} busy={busy} onPress={run} />}
    >
      <CardEntry ref={entry} />
      <Failure error={error} />
    </Sheet>
  );
}
