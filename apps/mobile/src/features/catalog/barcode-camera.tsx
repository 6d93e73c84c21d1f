import { type BarcodeType, CameraView, useCameraPermissions } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { radius } from '@/ui/theme';

const barcodeTypes: BarcodeType[] = ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14'];

export const hasCamera = true;

export function BarcodeCamera({ onRead }: { onRead: (code: string) => void }) {
  const { t } = useTranslation();
  const [permission, askPermission] = useCameraPermissions({ request: true });
  const [broken, setBroken] = useState(false);
  const focused = useIsFocused();
  if (broken) return <Notice text={t('catalog.scan.noCamera')} />;
  if (permission && !permission.granted) {
    const onPress = permission.canAskAgain ? askPermission : Linking.openSettings;
    return (
      <Notice
        text={t('catalog.scan.denied')}
        action={{ label: t('catalog.scan.allow'), onPress: () => void onPress() }}
      />
    );
  }
  return (
    <>
      <View style={styles.viewfinder}>
        {permission && focused && (
          <CameraView
            testID="camera"
            barcodeScannerSettings={{ barcodeTypes }}
            onBarcodeScanned={({ data }) => onRead(data)}
            onMountError={() => setBroken(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.aim} />
      </View>
      <Text tone="muted">{t('catalog.scan.aim')}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    height: 240,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: '#000',
  },
  aim: { width: '78%', height: 120, borderWidth: 3, borderColor: '#fff', borderRadius: radius.md },
});
