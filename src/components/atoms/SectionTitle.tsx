import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Words } from './Words';

/** A heading that stands on the page, between cards. */
export function SectionTitle({ text }: { text: string }) {
  return (
    <Words kind="cardTitle" heading={2} style={styles.title}>
      {text}
    </Words>
  );
}

const styles = StyleSheet.create({ title: { marginTop: space.s } });
