import { StyleSheet, type TextProps } from 'react-native';

import { Text } from '@/components/Text';

/** Body text, set larger and looser for long reading. */
export function Prose({ style, ...props }: TextProps) {
  return <Text {...props} style={[styles.prose, style]} />;
}

const styles = StyleSheet.create({
  prose: { fontSize: 17, lineHeight: 26 },
});
