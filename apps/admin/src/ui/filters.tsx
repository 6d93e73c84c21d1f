import { Select, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { IconSearch } from '@tabler/icons-react';
import { useLocation, useSearchParams } from 'react-router';

/** Filters and the page number live in the address, so a list can be reloaded, shared and gone back to. */
export function useFilters() {
  const [params, setParams] = useSearchParams();
  const { pathname } = useLocation();
  return {
    get: (name: string) => params.get(name) ?? undefined,
    page: (name = 'page') => Math.max(1, Math.floor(Number(params.get(name))) || 1),
    set(name: string, value: string | null) {
      // A search typed just before a row was opened must not bring the list back.
      if (!window.location.pathname.endsWith(pathname)) return;
      const next = new URLSearchParams(window.location.search);
      next.delete('page');
      if (value) next.set(name, value);
      else next.delete(name);
      setParams(next, { replace: true });
    },
  };
}

export function SearchFilter({ label }: { label: string }) {
  const filters = useFilters();
  const search = useDebouncedCallback((typed: string) => filters.set('q', typed.trim()), 250);
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      maxLength={100}
      leftSection={<IconSearch size={16} />}
      defaultValue={filters.get('q')}
      onChange={(event) => search(event.target.value)}
      style={{ flex: '1 1 16rem' }}
    />
  );
}

export function SelectFilter({
  name,
  label,
  options,
}: {
  name: string;
  label: string;
  options: { value: string; label: string }[];
}) {
  const filters = useFilters();
  return (
    <Select
      aria-label={label}
      placeholder={label}
      data={options}
      searchable
      clearable
      value={filters.get(name) ?? null}
      onChange={(value) => filters.set(name, value)}
    />
  );
}
