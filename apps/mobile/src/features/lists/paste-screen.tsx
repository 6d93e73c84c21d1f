import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { listTyped } from '@/state/visit';
import { Button } from '@/ui/button';
import { Input } from '@/ui/input';
import { Content, PinnedAction, Screen } from '@/ui/screen';
import { showSnackbar } from '@/ui/snackbar';
import { Text } from '@/ui/text';

export function PasteScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => state.visit.pastedList);
  const blank = text.trim() === '';
  const review = () => router.push('/paste/review');
  const paste = async () => {
    const copied = (await getStringAsync().catch(() => '')).trim();
    if (!copied) return showSnackbar(t('lists.paste.nothingCopied'));
    dispatch(listTyped(blank ? copied : `${text.trimEnd()}\n${copied}`));
    if (blank) review();
  };
  const clear = () => {
    dispatch(listTyped(''));
    showSnackbar(t('lists.paste.cleared'), { label: t('ui.undo'), onPress: () => dispatch(listTyped(text)) });
  };
  return (
    <Screen
      title={t('lists.paste.title')}
      footer={
        <PinnedAction
          label={t('lists.paste.review')}
          disabledReason={blank ? t('lists.paste.blank') : null}
          onPress={review}
        />
      }
    >
      <Content>
        <Text tone="muted">{t('lists.paste.intro')}</Text>
        <Button
          kind={blank ? 'primary' : 'outlined'}
          icon="clipboard"
          label={t('lists.paste.fromClipboard')}
          onPress={paste}
        />
        <Input
          multiline
          numberOfLines={10}
          autoCorrect={false}
          label={t('lists.paste.field')}
          placeholder={t('lists.paste.example')}
          hint={t('lists.paste.hint')}
          value={text}
          onChangeText={(typed) => dispatch(listTyped(typed))}
        />
        {!blank && <Button kind="text" label={t('ui.clear')} onPress={clear} />}
      </Content>
    </Screen>
  );
}
