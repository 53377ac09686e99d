import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Panel } from '../atoms';
import { Announcement } from './Announcement';

/** Long words scroll, rather than taking more of the screen than this from the drawing. */
const MOST_SHARE = 0.2;

/** Words about a drawing, which stay in view above the footer. `spoken` is told to screen readers. */
export function PinnedNote({
  spoken,
  ...panel
}: ComponentProps<typeof Panel> & { spoken: string }) {
  const maxHeight = useWindowDimensions().height * MOST_SHARE;
  return (
    <Announcement text={spoken} style={styles.note}>
      <ScrollView key={panel.title} tabIndex={0} style={{ maxHeight }}>
        <Panel {...panel} />
      </ScrollView>
    </Announcement>
  );
}

const styles = StyleSheet.create({ note: { width: '100%' } });
