import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Anything tappable that is not a button: it dims while pressed, whatever is drawn inside. */
export function Touchable({ style, role = 'button', ...rest }: Props) {
  return <Pressable role={role} style={({ pressed }) => [style, pressed && { opacity: 0.6 }]} {...rest} />;
}
