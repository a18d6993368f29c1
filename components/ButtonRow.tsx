import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Stack';

/** Shares a row between buttons by the width of their labels, and stacks them when the labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Row isWrapping>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={styles.cell}>
            {child}
          </View>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%' },
});
