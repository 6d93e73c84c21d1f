import type { Language } from '@ferreteria/contract';
import { createContext, use } from 'react';

export const LanguageContext = createContext<{ language: Language; setLanguage(language: Language): void }>({
  language: 'es',
  setLanguage() {},
});

export const useLanguage = () => use(LanguageContext).language;

type Pair = readonly [spanish: string, english: string];

/** Makes the hook that words a feature's strings; `{name}` in one is filled from `values`. */
export function defineWords<Key extends string>(strings: Record<Key, Pair>) {
  // biome-ignore lint/correctness/noComponentHookFactories: called once per feature, as its module loads
  return function useWords() {
    const place = useLanguage() === 'es' ? 0 : 1;
    const fill = (pair: Pair, values: Record<string, string | number> = {}) =>
      pair[place].replace(/\{(\w+)\}/g, (whole, name: string) => String(values[name] ?? whole));
    const byAnyKey: Partial<Record<string, Pair>> = strings;
    return Object.assign((key: Key, values?: Record<string, string | number>) => fill(strings[key], values), {
      /** For a code from the server, which this build may not know. */
      maybe(code: string) {
        const pair = byAnyKey[code];
        return pair && fill(pair);
      },
    });
  };
}
