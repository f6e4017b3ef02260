import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Underlay } from '@/components/atoms/underlay';
import { IsCoveredContext, useIsCovered } from '@/hooks/use-is-covered';

interface CoverableProps {
  /** A full-screen view that replaces `children`, or null to show them. */
  cover: ReactNode;
  children: ReactNode;
}

/** Under a cover, `children` stay mounted but are hidden from sight, touch and screen readers. */
export function Coverable({ cover, children }: CoverableProps): ReactElement {
  const isCovered = Boolean(cover);
  const isParentCovered = useIsCovered();
  return (
    <View style={styles.fill}>
      <Underlay hasOverlay={isCovered} style={isCovered && styles.hidden}>
        <IsCoveredContext value={isCovered || isParentCovered}>{children}</IsCoveredContext>
      </Underlay>
      {isCovered && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
