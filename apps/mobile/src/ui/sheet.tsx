import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonProps, IconButton } from './button';
import { layout, Row } from './layout';
import { Heading, Text } from './text';
import { maxContentWidth, radius, space, useColors } from './theme';

type Props = {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** For rows, which bring their own padding. */
  flush?: boolean;
  /** Keeps its height while its content changes, as under a search box. */
  tall?: boolean;
  children: ReactNode;
};

/** Open while mounted: a bottom sheet on a phone, a dialog on a wide screen. Back and Escape close it. */
export function Sheet({ title, onClose, footer, flush, tall, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const wide = useWindowDimensions().width > maxContentWidth;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // On the web a fading modal has no role, focus trap or Escape until the fade ends.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.stage,
          wide && styles.centred,
          { backgroundColor: colors.backdrop, paddingTop: insets.top + space.xl },
        ]}
      >
        <View
          style={[
            styles.sheet,
            wide && styles.dialog,
            tall && styles.tall,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.header}>
            <Heading variant="headlineSmall" style={layout.fill}>
              {title}
            </Heading>
            <IconButton icon="close" label={t('ui.close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={flush ? styles.rows : styles.body}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

type ConfirmProps = {
  title: string;
  text?: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  onClose: () => void;
  children?: ReactNode;
};

/** Asks before what cannot be undone. */
export function ConfirmDialog({ title, text, confirm, cancelLabel, onClose, children }: ConfirmProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button kind="danger" {...confirm} />
      <Button kind="outlined" label={cancelLabel ?? t('ui.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {text ? <Text variant="bodyLarge">{text}</Text> : null}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centred: { justifyContent: 'center' },
  sheet: {
    zIndex: 1,
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  dialog: { maxWidth: 520, borderRadius: radius.lg, marginBottom: space.xl },
  tall: { height: 720 },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  body: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg, gap: space.md },
  rows: { paddingBottom: space.md },
  footer: { padding: space.lg, paddingTop: space.sm, gap: space.sm },
});
