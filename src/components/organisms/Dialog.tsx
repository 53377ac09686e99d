import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useWording } from '../../config';
import { layout, space, themedStyles } from '../../theme';
import { ActionButton, Card, GlyphBox, TapShield, Words } from '../atoms';
import type { GlyphName } from '../atoms';

interface Props {
  icon: GlyphName;
  title: string;
  text: string;
  confirm: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

/** Ours on every platform: `Alert.alert` does nothing in a browser. Back and Escape cancel. */
export function Dialog({
  icon,
  title,
  text,
  confirm,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: Props) {
  const styles = useStyles();
  const { common } = useWording();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onCancel}
    >
      <SafeAreaView style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.centre}>
          <Card style={styles.card}>
            <View style={styles.head}>
              <GlyphBox icon={icon} tone={isDestructive ? 'wrong' : 'info'} size={48} round />
              <Words kind="cardTitle" heading={2} centred>
                {title}
              </Words>
              <Words ink="secondary" centred>
                {text}
              </Words>
            </View>
            {children}
            <View style={layout.wrap}>
              <ActionButton
                testID="dialog-cancel"
                label={common.cancel}
                look="quiet"
                grow
                onPress={onCancel}
              />
              <ActionButton
                testID="dialog-confirm"
                label={confirm}
                look={isDestructive ? 'danger' : 'primary'}
                grow
                onPress={onConfirm}
              />
            </View>
          </Card>
        </ScrollView>
        <TapShield key={title} />
      </SafeAreaView>
    </Modal>
  );
}

const useStyles = themedStyles(({ scrim }) => ({
  scrim: { flex: 1, backgroundColor: scrim },
  centre: { flexGrow: 1, justifyContent: 'center', padding: space.xxl },
  card: { width: '100%', maxWidth: 380, alignSelf: 'center', padding: space.xl, gap: space.l },
  head: { alignItems: 'center', gap: space.s },
}));
