import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { layout } from './layout';
import { Text } from './text';
import { minTarget, radius, space, useColors } from './theme';
import { Touchable } from './touchable';

type Message = { text: string; action?: { label: string; onPress: () => void }; shownAt: number };

/** A message this fresh was raised on the way to the next screen, and follows the customer there. */
const followsWithinMs = 600;

let current: Message | null = null;
const listeners = new Set<() => void>();

function setMessage(message: Message | null) {
  current = message;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Shows a passing message on whichever screen is in front, above its pinned action. */
export function showSnackbar(text: string, action?: Message['action']) {
  setMessage({ text, action, shownAt: Date.now() });
  AccessibilityInfo.announceForAccessibility(text);
}

export function Snackbar() {
  const colors = useColors();
  const message = useSyncExternalStore(subscribe, () => current);
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(null), message.action ? 7000 : 4000);
    return () => clearTimeout(timer);
  }, [message]);
  useEffect(
    () => () => {
      if (current && Date.now() - current.shownAt > followsWithinMs) setMessage(null);
      else if (current) current.shownAt = 0;
    },
    [],
  );
  const action = message?.action;
  return (
    <View role="status" style={styles.dock}>
      {message && (
        <View style={[styles.bar, !action && styles.passive, { backgroundColor: colors.inverseSurface }]}>
          <Text numberOfLines={3} style={[layout.fill, styles.text, { color: colors.inverseOnSurface }]}>
            {message.text}
          </Text>
          {action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                setMessage(null);
                action.onPress();
              }}
            >
              <Text variant="labelLarge" style={{ color: colors.inversePrimary }}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 560,
    minHeight: minTarget,
    borderRadius: radius.md,
  },
  passive: { pointerEvents: 'none' },
  text: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  action: { minHeight: minTarget, justifyContent: 'center', paddingHorizontal: space.lg },
});
