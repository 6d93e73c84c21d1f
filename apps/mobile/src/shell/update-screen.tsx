import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import { layout } from '@/ui/layout';
import { EmptyState } from '@/ui/states';
import { useColors } from '@/ui/theme';

function update() {
  if (Platform.OS === 'web') return location.reload();
  const { ios, android } = Constants.expoConfig ?? {};
  void Linking.openURL(
    Platform.OS === 'ios'
      ? (ios?.appStoreUrl ?? 'itms-apps://apps.apple.com')
      : `https://play.google.com/store/apps/details?id=${android?.package}`,
  );
}

export function UpdateScreen() {
  const { t } = useTranslation();
  return (
    <View style={[layout.fill, { backgroundColor: useColors().background }]}>
      <EmptyState
        icon="update"
        title={t('ui.updateTitle')}
        text={t('ui.updateHint')}
        action={{ label: t('ui.update'), onPress: update }}
      />
    </View>
  );
}
