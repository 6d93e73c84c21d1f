import { wordImportRefusal } from '@ferreteria/contract/admin';
import { Alert } from '@mantine/core';
import { problemOf } from '../../api/client';
import { useProblemText } from '../../api/hooks';
import { useLanguage } from '../../i18n/words';

export function Failure({ error }: { error: Error | null }) {
  const language = useLanguage();
  const problemText = useProblemText();
  if (!error) return null;
  const { code, details } = problemOf(error);
  return (
    <Alert color="red">
      {code === 'import_refused' ? wordImportRefusal(Object(details), language) : problemText(error)}
    </Alert>
  );
}
