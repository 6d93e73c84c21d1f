import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { useLanguage } from '../i18n/words';
import { useApi } from './hooks';

const settled = { staleTime: 60_000 };

export const useStore = () => useApi(api.getStore, {}, settled).data;

export function useBranches() {
  const branches = useApi(adminApi.listAllBranches, {}, settled).data?.items ?? [];
  return {
    options: branches.filter(({ active }) => active).map(({ id, name }) => ({ value: id, label: name })),
    nameOf: (id: string | null) => branches.find((branch) => branch.id === id)?.name ?? '',
  };
}

/** Times are shown by the store's clock, wherever the browser is. */
export function useTimes() {
  const locale = useLanguage() === 'es' ? 'es-MX' : 'en-US';
  const timeZone = useStore()?.timeZone;
  return {
    locale,
    date: (iso: string) => new Date(iso).toLocaleDateString(locale, { timeZone, dateStyle: 'medium' }),
    moment: (iso: string) =>
      new Date(iso).toLocaleString(locale, { timeZone, dateStyle: 'medium', timeStyle: 'short' }),
    ago(iso: string) {
      const minutes = Math.max(0, Math.round((Date.now() - Date.parse(iso)) / 60_000));
      const relative = new Intl.RelativeTimeFormat(locale, { numeric: 'auto' });
      if (minutes === 0) return relative.format(0, 'second');
      if (minutes < 90) return relative.format(-minutes, 'minute');
      return minutes < 48 * 60
        ? relative.format(-Math.round(minutes / 60), 'hour')
        : relative.format(-Math.round(minutes / 1440), 'day');
    },
  };
}
