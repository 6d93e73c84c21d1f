import { memo } from 'react';
import { View } from 'react-native';
import { type IconName, icons } from './icons';
import { useColors } from './theme';

type Props = { name: IconName; size?: number; color?: string };

export const Icon = memo(({ name, size = 24, color }: Props) => {
  const colors = useColors();
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? colors.onSurfaceVariant} strokeWidth={size > 32 ? 1.5 : 2} />
    </View>
  );
});
