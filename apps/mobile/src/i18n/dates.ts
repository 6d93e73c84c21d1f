import { localTime } from '@ferreteria/domain';
import { useTranslation } from 'react-i18next';
import { useStoreInfo } from '@/api/store-info';

/** Words instants in the store's time zone, wherever the phone is. */
export function useDates() {
  const { t } = useTranslation();
  const timeZone = useStoreInfo()?.timeZone ?? 'America/Mexico_City';
  const inStore = (instant: string) => localTime(Date.parse(instant), timeZone);
  const date = (instant: string) => {
    const [year, month = 1, day] = inStore(instant).date.split('-').map(Number);
    return t('ui.date', { year, day, month: t('ui.months').split(' ')[month - 1] });
  };
  return { date, dateTime: (instant: string) => `${date(instant)}, ${inStore(instant).time}` };
}
