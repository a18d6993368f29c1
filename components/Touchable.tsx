import { Pressable, type PressableProps, type ViewProps } from 'react-native';

import { PRESSED_OPACITY } from '@/constants/theme';

type Props = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** A button that dims while pressed. Every custom control builds on it. */
export function Touchable({ style, ...props }: Props) {
  return (
    <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]} />
  );
}
