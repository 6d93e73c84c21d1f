import { api, type CardFacts, type Output, type SavedCard } from '@ferreteria/contract';
import { privateCache, settled } from '@/api/caches';
import { request } from '@/api/request';
import { i18n } from '@/i18n';

export const { useCardsQuery, useSaveCardMutation, useDeleteCardMutation } = privateCache.injectEndpoints({
  endpoints: (build) => ({
    cards: build.query<Output<typeof api.listCards>, void>({
      queryFn: () => settled(request(api.listCards, {})),
      providesTags: ['Card'],
    }),
    saveCard: build.mutation<SavedCard, string>({
      queryFn: (cardToken) => settled(request(api.saveCard, { body: { cardToken } })),
      invalidatesTags: ['Card'],
    }),
    deleteCard: build.mutation<string, string>({
      queryFn: (id) => settled(request(api.deleteCard, { params: { id } }).then(() => id)),
      invalidatesTags: ['Card'],
    }),
  }),
});

export const cardName = ({ brand, last4 }: CardFacts) =>
  `${brand === 'visa' ? 'Visa' : 'Mastercard'} •••• ${last4}`;

export function describeCard(card: SavedCard) {
  const date = `${String(card.expMonth).padStart(2, '0')}/${String(card.expYear).slice(-2)}`;
  return {
    title: cardName(card),
    detail: `${i18n.t(`payment.funding.${card.funding}`)} · ${i18n.t('payment.expires', { date })}`,
  };
}
