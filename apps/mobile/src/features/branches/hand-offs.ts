import type { Branch } from '@ferreteria/contract';
import { Linking, Platform } from 'react-native';
import { i18n } from '@/i18n';
import { showSnackbar } from '@/ui/snackbar';

function open(url: string) {
  return Linking.openURL(url).catch(() => showSnackbar(i18n.t('branches.noApp')));
}

export function callBranch({ phone }: Branch) {
  return open(`tel:+52${phone}`);
}

/** On Android a `geo:` link lets the customer's own maps app answer. */
export function showDirections({ lat, lng }: Branch) {
  const place = `${lat},${lng}`;
  return open(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${place}`,
      android: `geo:${place}?q=${place}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${place}`,
    }),
  );
}
