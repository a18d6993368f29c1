import type { ReactNode } from 'react';
import { Dimensions, type ScaledSize, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type ForwardRefComponent = { render: (props: TextProps, ref: unknown) => ReactNode };

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (props.allowFontScaling === false || fontSize === undefined) return props;
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const scaledStyle = { fontSize: fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Emulates a phone's text size setting. react-native-web has none: it always reports and renders a scale of 1. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }: { window: ScaledSize }) => Object.assign(window, { fontScale }));

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
