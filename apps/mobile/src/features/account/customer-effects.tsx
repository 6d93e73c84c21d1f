import { api, type User } from '@ferreteria/contract';
import { useEffect } from 'react';
import { request } from '@/api/request';
import { usePush } from '@/features/notifications/use-push';
import { PendingOrderWatch } from '@/features/payment/pending-order-watch';
import { useLanguage } from '@/i18n/wording';
import { useAppDispatch, useOnline, useUser } from '@/state/hooks';
import { endServerSession, profileChanged } from '@/state/session';

/** Mounted once beside the routes, for what must run whichever screen is open. */
export function CustomerEffects() {
  const user = useUser();
  const online = useOnline();
  useEffect(() => {
    if (online) void endServerSession();
  }, [online]);
  return user && <SignedIn key={user.id} user={user} online={online} />;
}

function SignedIn({ user, online }: { user: User; online: boolean }) {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const toldLanguage = user.language;
  usePush(user.notifications && online);
  // The server words pushes and e-mails in the language that it was last told.
  useEffect(() => {
    if (!online) return;
    const call =
      language === toldLanguage ? request(api.getMe, {}) : request(api.updateMe, { body: { language } });
    call.then((fresh) => dispatch(profileChanged(fresh))).catch(() => {});
  }, [dispatch, online, language, toldLanguage]);
  return <PendingOrderWatch />;
}
