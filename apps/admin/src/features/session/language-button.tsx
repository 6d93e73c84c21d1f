import { Button } from '@mantine/core';
import { use } from 'react';
import { LanguageContext } from '../../i18n/words';
import { useWords } from './words';

export function LanguageButton() {
  const t = useWords();
  const { language, setLanguage } = use(LanguageContext);
  return (
    <Button variant="subtle" size="compact-sm" onClick={() => setLanguage(language === 'es' ? 'en' : 'es')}>
      {t('otherLanguage')}
    </Button>
  );
}
