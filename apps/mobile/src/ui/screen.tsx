import { router, useIsFocused, useSegments } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '@/state/hooks';
import { Button, type ButtonProps, IconButton } from './button';
import { Icon } from './icon';
import { layout, Row } from './layout';
import { Snackbar } from './snackbar';
import { Heading, Text } from './text';
import { space, useColors } from './theme';

/** Back to where the customer came from, or Home when a link opened this screen. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

type Props = {
  title?: string;
  /** In place of the title. */
  header?: ReactNode;
  /** Icon buttons at the header's end. */
  actions?: ReactNode;
  /** False on a tab's first screen. */
  back?: boolean;
  /** Pinned under the content; usually a `PinnedAction`. */
  footer?: ReactNode;
  /** False where the screen says so itself. */
  offlineStrip?: boolean;
  masthead?: boolean;
  /** `surface` for lists that run edge to edge. */
  ground?: 'background' | 'surface';
  children: ReactNode;
};

export function Screen(props: Props) {
  const {
    title,
    header,
    actions,
    back = true,
    footer,
    offlineStrip = true,
    masthead,
    ground = 'background',
  } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const panel = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        layout.fill,
        { backgroundColor: colors[ground], paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View
        style={[
          { paddingTop: insets.top },
          masthead ? { backgroundColor: colors.masthead } : [styles.top, panel],
        ]}
      >
        <Row gap="xs" style={[layout.readable, styles.header, !back && styles.withoutBack]}>
          {back && <IconButton icon="arrow-left" label={t('ui.back')} onPress={goBack} />}
          {header ?? (
            <Heading level={1} numberOfLines={2} style={layout.fill}>
              {title}
            </Heading>
          )}
          {actions}
        </Row>
      </View>
      {offlineStrip && !online && (
        <Row role="status" style={[styles.offline, { backgroundColor: colors.inverseSurface }]}>
          <Icon name="offline" size={16} color={colors.inverseOnSurface} />
          <Text variant="labelMedium" style={[layout.shrink, { color: colors.inverseOnSurface }]}>
            {t('ui.offlineCopy')}
          </Text>
        </Row>
      )}
      <View style={layout.fill}>
        {props.children}
        <WhileInFront masthead={masthead} />
      </View>
      {footer ? (
        <View style={[styles.bottom, panel]}>
          <View style={[layout.readable, styles.footer]}>{footer}</View>
        </View>
      ) : null}
      <HomeBarGap color={footer ? colors.surface : undefined} />
    </KeyboardAvoidingView>
  );
}

/** A screen's ground, blank header and margins with nothing that works, for the moment before it opens. */
export function ScreenOutline({ children }: { children: ReactNode }) {
  const { surface, outlineVariant } = useColors();
  const { top, left, right } = useSafeAreaInsets();
  const ground = { backgroundColor: surface, paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[layout.fill, styles.clipped, ground]}>
      <View style={[styles.top, { borderColor: outlineVariant }]}>
        <View style={styles.header} />
      </View>
      <View style={[layout.readable, styles.content]}>{children}</View>
    </View>
  );
}

function WhileInFront({ masthead }: { masthead?: boolean }) {
  if (!useIsFocused()) return null;
  return (
    <>
      <StatusBar style={masthead ? 'light' : 'auto'} />
      <Snackbar />
    </>
  );
}

/** Under the tabs, the tab bar keeps clear of the home bar instead. */
function HomeBarGap({ color }: { color?: string }) {
  const { bottom } = useSafeAreaInsets();
  const segments: string[] = useSegments();
  const [inTabs] = useState(segments[0] === '(tabs)');
  return inTabs ? null : <View style={{ height: bottom, backgroundColor: color }} />;
}

/** Props for a list's pull-to-refresh, which spins only for the customer's own pull. */
export function usePullToRefresh(refresh: () => unknown) {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    const stop = () => setRefreshing(false);
    Promise.resolve(refresh()).then(stop, stop);
  };
  return { refreshing, onRefresh };
}

/** A screen's scrolling body: padded, spaced and of a readable width. */
export function Content({ onRefresh, children }: { onRefresh?: () => unknown; children: ReactNode }) {
  const pull = usePullToRefresh(() => onRefresh?.());
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      contentContainerStyle={[layout.readable, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

/** A screen's one main action. With `disabledReason` it is disabled and says why. */
export function PinnedAction({
  disabledReason,
  ...button
}: Omit<ButtonProps, 'disabled'> & { disabledReason?: string | null }) {
  return (
    <>
      {disabledReason ? (
        <Text variant="bodySmall" tone="muted" role="status" style={styles.reason}>
          {disabledReason}
        </Text>
      ) : null}
      <Button {...button} disabled={Boolean(disabledReason)} style={[styles.action, button.style]} />
    </>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  top: { borderBottomWidth: 1 },
  header: { minHeight: 56, paddingHorizontal: space.xs },
  withoutBack: { paddingLeft: space.lg },
  offline: { justifyContent: 'center', paddingVertical: 6, paddingHorizontal: space.lg },
  bottom: { borderTopWidth: 1 },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
  content: { flexGrow: 1, padding: space.lg, paddingBottom: space.xl, gap: space.lg },
  reason: { textAlign: 'center' },
  action: { minHeight: 52 },
});
