import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '@/state/hooks';
import { Failure } from '@/ui/action';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Content, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

type Props = {
  title: string;
  intro?: string;
  of: { submit: () => void; busy: boolean; error?: unknown };
  submitLabel: string;
  /** Other ways in, under the main button. */
  others?: ReactNode;
  children: ReactNode;
};

export function AuthPage({
  title,
  intro,
  of: { submit, busy, error },
  submitLabel,
  others,
  children,
}: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <Screen title={title} ground="surface" offlineStrip={false}>
      <Content>
        <Column gap="lg" style={styles.form}>
          {intro ? (
            <Text variant="bodyLarge" tone="muted">
              {intro}
            </Text>
          ) : null}
          {children}
          <Failure error={online ? error : { kind: 'offline' }} />
          <Button label={online ? submitLabel : t('ui.retry')} busy={busy} onPress={submit} />
          <Column gap="sm">{others}</Column>
        </Column>
      </Content>
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { width: '100%', maxWidth: 440, alignSelf: 'center' } });
