import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '@/state/hooks';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

// Each tab is a group with a stack of its own. A link to a screen that they share opens in the first by name.
const tabs = [
  { group: '(browse)', name: 'home', icon: 'home' },
  { group: '(map)', name: 'branches', icon: 'pin' },
  { group: '(cart)', name: 'cart', icon: 'cart' },
  { group: '(orders)', name: 'orders', icon: 'receipt' },
  { group: '(profile)', name: 'account', icon: 'user' },
] as const;

export function AppTabs() {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs.map(({ group }) => (
        <Tabs.Screen key={group} name={group} options={{ popToTopOnBlur: group === '(cart)' }} />
      ))}
    </Tabs>
  );
}

/** So that the next person does not find the last one's order or list open in another tab. */
function useTabsResetAtSignOut({ state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>) {
  const userId = useAppSelector(({ session }) => session.user?.id);
  const lastUserId = useRef(userId);
  useEffect(() => {
    const left = lastUserId.current !== undefined && lastUserId.current !== userId;
    lastUserId.current = userId;
    if (!left) return;
    for (const { state: stack } of state.routes.filter((_, index) => index !== state.index)) {
      if (stack?.key && stack.index) navigation.dispatch({ type: 'POP_TO_TOP', target: stack.key });
    }
  }, [userId, state, navigation]);
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  useTabsResetAtSignOut({ state, navigation });
  const cartCount = useAppSelector(({ cart }) => cart.length);
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={[layout.readable, layout.row]}>
        {tabs.map(({ group, name, icon }, index) => {
          const selected = state.index === index;
          const count = name === 'cart' ? cartCount : 0;
          const color = selected ? colors.primary : colors.onSurfaceVariant;
          const open = () => {
            // The tab's stack hears this, and goes back to its first screen if it is already in front.
            navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
            if (!selected) navigation.navigate(group);
          };
          return (
            <Touchable
              key={group}
              role="tab"
              aria-selected={selected}
              aria-label={count > 0 ? t('ui.cartTab', { count }) : t(`ui.tabs.${name}`)}
              onPress={open}
              style={styles.tab}
            >
              {selected && <View style={[styles.marker, { backgroundColor: color }]} />}
              <View>
                <Icon name={selected ? `${icon}-filled` : icon} color={color} />
                {count > 0 && (
                  <View
                    style={[styles.count, { backgroundColor: colors.primary, borderColor: colors.surface }]}
                  >
                    <Text
                      variant="labelSmall"
                      allowFontScaling={false}
                      numberOfLines={1}
                      style={{ color: colors.onPrimary }}
                    >
                      {count}
                    </Text>
                  </View>
                )}
              </View>
              <Text
                variant="labelSmall"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                style={{ color }}
              >
                {t(`ui.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
  marker: { position: 'absolute', top: -1, width: 40, height: 3 },
  count: {
    position: 'absolute',
    top: -7,
    right: -13,
    minWidth: 20,
    paddingHorizontal: 4,
    alignItems: 'center',
    borderRadius: 10,
    borderWidth: 2,
  },
});
