import { api } from '@ferreteria/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { codeOf } from '@/api/problem';
import { request } from '@/api/request';
import { problemText } from '@/i18n/wording';
import { Input } from '@/ui/input';
import { Content, PinnedAction, Screen } from '@/ui/screen';
import { BarcodeCamera, hasCamera } from './barcode-camera';
import { openProduct } from './navigation';

export function ScanScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);
  // The camera reports a code many times a second, sooner than state can change.
  const reading = useRef({ busy: false, last: '' });

  const lookUp = async (text: string) => {
    // Barcodes are printed in groups of digits.
    const code = /^[\d\s]+$/.test(text) ? text.replace(/\s/g, '') : text.trim();
    if (!code) return setError(t('fieldErrors.required'));
    reading.current = { busy: true, last: text };
    setTyped(text);
    setError(undefined);
    setBusy(true);
    try {
      openProduct(await request(api.getProductByBarcode, { params: { code } }), 'replace');
    } catch (problem) {
      setError(codeOf(problem) === 'not_found' ? t('catalog.scan.unknown', { code }) : problemText(problem));
      reading.current.busy = false;
      setBusy(false);
    }
  };
  const onRead = (code: string) => {
    if (!reading.current.busy && code !== reading.current.last) void lookUp(code);
  };

  return (
    <Screen
      title={t('catalog.scan.title')}
      footer={<PinnedAction label={t('catalog.scan.open')} busy={busy} onPress={() => lookUp(typed)} />}
    >
      <Content>
        <BarcodeCamera onRead={onRead} />
        <Input
          label={t('catalog.scan.code')}
          value={typed}
          error={error}
          maxLength={64}
          autoFocus={!hasCamera}
          autoCorrect={false}
          autoCapitalize="characters"
          enterKeyHint="search"
          onChangeText={setTyped}
          onSubmitEditing={() => !busy && lookUp(typed)}
        />
      </Content>
    </Screen>
  );
}
