import type { Language } from '@ferreteria/contract';
import { useTranslation } from 'react-i18next';
import { problemOf } from '@/api/problem';

import { i18n } from './index';

const currentLanguage = (): Language => (i18n.language === 'en' ? 'en' : 'es');

/** A newer server may send a code that this version has no words for. */
const wordsFor = (section: 'errors' | 'fieldErrors', code: string): string | undefined =>
  i18n.getResource(currentLanguage(), 'translation', `${section}.${code}`);

export function useLanguage(): Language {
  useTranslation();
  return currentLanguage();
}

/** What to tell the customer about a failed call. */
export function problemText(error: unknown): string {
  const problem = problemOf(error);
  return (
    wordsFor('errors', problem.kind === 'refused' ? problem.code : problem.kind) ?? i18n.t('errors.server')
  );
}

/** Words a schema's or the server's code for a field. */
export function fieldErrorText(code: string): string {
  return wordsFor('fieldErrors', code) ?? wordsFor('errors', code) ?? i18n.t('fieldErrors.invalid');
}
