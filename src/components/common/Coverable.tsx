import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CoveredContext } from '../../contexts/CoveredContext';

interface Props {
  isCovered: boolean;
  children: ReactNode;
}

/** Hides its children while `isCovered`, and keeps their state and scroll positions. */
export function Coverable({ isCovered, children }: Props): ReactElement {
  // On iOS, `display: 'none'` destroys the native views, including the navigation stack.
  const coveredStyle = Platform.OS === 'ios' ? styles.invisible : styles.undisplayed;
  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      style={isCovered ? coveredStyle : styles.visible}
    >
      <CoveredContext value={isCovered}>{children}</CoveredContext>
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  invisible: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
  undisplayed: { display: 'none' },
});
