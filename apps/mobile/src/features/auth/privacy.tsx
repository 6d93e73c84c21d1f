import { api, type Output } from '@ferreteria/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { publicCache, settled } from '@/api/caches';
import { request } from '@/api/request';
import { useLanguage } from '@/i18n/wording';
import { Button } from '@/ui/button';
import { Content, goBack, Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';

const { usePrivacyNoticeQuery } = publicCache.injectEndpoints({
  endpoints: (build) => ({
    privacyNotice: build.query<Output<typeof api.getPrivacyNotice>, void>({
      queryFn: () => settled(request(api.getPrivacyNotice, {})),
    }),
  }),
});

export function PrivacyScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Screen title={t('auth.privacy')} ground="surface">
      <Loaded query={usePrivacyNoticeQuery()}>
        {(notice) => (
          <Content>
            <Text variant="bodyLarge" selectable>
              {notice[language] || notice.es}
            </Text>
            <Button kind="outlined" label={t('ui.close')} onPress={goBack} />
          </Content>
        )}
      </Loaded>
    </Screen>
  );
}

/** The short notice that the law asks for wherever personal data is collected. */
export function PrivacyConsent() {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="bodySmall" tone="muted">
        {t('auth.consent')}
      </Text>
      <Button kind="text" label={t('auth.privacy')} onPress={() => router.push('/privacy')} />
    </>
  );
}
