import { useState } from 'react';
import { View } from 'react-native';
import { ActionButton, Tappable, Words } from '../../../components/atoms';
import { Dialog } from '../../../components/organisms';
import { useWording } from '../../../config';
import { useServices } from '../../../context';
import { useGo } from '../../../hooks';
import { layout, radius, space, themedStyles } from '../../../theme';

/** The first dialog lists what goes; the second confirms. */
export function Reset() {
  const styles = useStyles();
  const { records } = useServices();
  const { settings: wording } = useWording();
  const go = useGo();
  const [step, setStep] = useState<'listing' | 'confirming'>();
  const [keepBookmarks, setKeepBookmarks] = useState(false);

  function close() {
    setStep(undefined);
    setKeepBookmarks(false);
  }
  function reset() {
    records.reset({ keepBookmarks });
    close();
    records.afterSaving(go.back);
  }

  const dialog =
    step === 'listing'
      ? {
          title: wording.resetTitle,
          text: wording.resetText(keepBookmarks),
          confirm: wording.resetNext,
          onConfirm: () => setStep('confirming'),
        }
      : {
          title: wording.confirmTitle,
          text: wording.confirmText(keepBookmarks),
          confirm: wording.confirm,
          onConfirm: reset,
        };

  return (
    <>
      <ActionButton
        testID="reset"
        label={wording.reset}
        icon="trash"
        look="warning"
        onPress={() => setStep('listing')}
      />
      {step && (
        <Dialog {...dialog} icon="trash" isDestructive onCancel={close}>
          {step === 'listing' && (
            <Tappable
              testID="keep-bookmarks"
              role="switch"
              aria-checked={keepBookmarks}
              onPress={() => setKeepBookmarks(!keepBookmarks)}
              style={[layout.row, styles.option]}
            >
              <Words bold style={layout.fill}>
                {wording.keepBookmarks}
              </Words>
              <View style={[styles.track, keepBookmarks && styles.on]}>
                <View style={styles.knob} />
              </View>
            </Tappable>
          )}
        </Dialog>
      )}
    </>
  );
}

const useStyles = themedStyles(({ surface, mark, solid }) => ({
  option: {
    paddingHorizontal: space.m,
    paddingVertical: 10,
    borderRadius: radius.button,
    backgroundColor: surface.inset,
  },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: mark.control },
  on: { alignItems: 'flex-end', backgroundColor: mark.graph },
  knob: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: solid.figure.fill },
}));
