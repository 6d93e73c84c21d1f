import { api, type User } from '@ferreteria/contract';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { request } from '@/api/request';
import { problemText } from '@/i18n/wording';
import { useAppDispatch } from '@/state/hooks';
import { profileChanged } from '@/state/session';
import { showSnackbar } from '@/ui/snackbar';
import { SwitchRow } from '@/ui/switch-row';
import { registerPush } from './push';

export function NotificationsRow({ user }: { user: User }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const change = async (notifications: boolean) => {
    dispatch(profileChanged({ ...user, notifications }));
    try {
      await request(api.updateMe, { body: { notifications } });
    } catch (error) {
      dispatch(profileChanged(user));
      return showSnackbar(problemText(error));
    }
    if (notifications && (await registerPush({ ask: true })) === 'blocked') {
      showSnackbar(t('notifications.blocked'), {
        label: t('notifications.openSettings'),
        onPress: () => Linking.openSettings(),
      });
    }
  };
  return (
    <SwitchRow
      icon="bell"
      title={t('notifications.title')}
      detail={t('notifications.hint')}
      on={user.notifications}
      onChange={change}
    />
  );
}
