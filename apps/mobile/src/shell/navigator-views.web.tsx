// Stand in for the router's views of a stack and of tabs (see metro.config.js). Those load and render
// headers and animations, of which the web build shows none.
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/ui/layout';

type ScenesProps = {
  routes: { key: string }[];
  frontKey?: string;
  descriptors: Record<string, { render(): ReactNode }>;
};

/** Screens behind keep their state, out of reach of the keyboard and of screen readers. */
function Scenes({ routes, frontKey, descriptors }: ScenesProps) {
  return (
    <View style={styles.stage}>
      {routes.map(({ key }) => (
        <View key={key} style={[StyleSheet.absoluteFill, key !== frontKey && styles.behind]}>
          {descriptors[key]?.render()}
        </View>
      ))}
    </View>
  );
}

type StackProps = Pick<ScenesProps, 'descriptors'> & { state: { index: number; routes: { key: string }[] } };

export function NativeStackView({ state: { routes, index }, descriptors }: StackProps) {
  return <Scenes routes={routes} frontKey={routes[index]?.key} descriptors={descriptors} />;
}

type TabsProps = Omit<BottomTabBarProps, 'insets'> & { tabBar(props: BottomTabBarProps): ReactNode };

export function BottomTabView({ state, descriptors, navigation, tabBar }: TabsProps) {
  const insets = useSafeAreaInsets();
  const frontKey = state.routes[state.index]?.key;
  const [visited, setVisited] = useState([frontKey]);
  if (!visited.includes(frontKey)) setVisited([...visited, frontKey]);

  useEffect(() => {
    for (const { key, state: stack } of state.routes) {
      if (key !== frontKey && descriptors[key]?.options.popToTopOnBlur && stack?.key && stack.index) {
        navigation.dispatch({ type: 'POP_TO_TOP', target: stack.key });
      }
    }
  }, [state, frontKey, descriptors, navigation]);

  const routes = state.routes.filter(({ key }) => visited.includes(key));
  return (
    <View style={layout.fill}>
      <Scenes routes={routes} frontKey={frontKey} descriptors={descriptors} />
      {tabBar({ state, descriptors, navigation, insets })}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' }, behind: { display: 'none' } });
