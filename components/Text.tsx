import { Text as NativeText, type TextProps } from 'react-native';

import { type ColorName, colors, maxFontScales, typography } from '@/constants/theme';

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function Text({ variant = 'body', color = 'text', align, style, ...props }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
