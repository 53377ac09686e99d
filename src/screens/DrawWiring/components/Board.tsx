import { ScrollView, View } from 'react-native';
import { Artwork, Tappable } from '../../../components/atoms';
import type { ExerciseView, Spot } from '../../../modules/trainer';
import { layout, light, radius, themedStyles, TOUCH_TARGET } from '../../../theme';

interface Props {
  view: ExerciseView;
  picked?: string;
  hinted?: string[];
  onTerminal(terminal: Spot): void;
  onSwitch(device: Spot): void;
}

/** The drawing with a button on each terminal. It never shrinks, or the buttons would overlap. */
export function Board({ view, picked, hinted, onTerminal, onSwitch }: Props) {
  const styles = useStyles();
  const { figure, width, height } = view;
  const over = ({ x, y }: Spot) => [
    styles.spot,
    { left: `${(100 * x) / width}%`, top: `${(100 * y) / height}%` } as const,
  ];

  return (
    <ScrollView
      horizontal
      style={styles.paper}
      contentContainerStyle={[styles.sheet, { minWidth: width }]}
    >
      <View testID="board" style={layout.fill}>
        <Artwork image={figure.image} alt={figure.alt} />
        {view.finished
          ? view.switches.map(device => (
              <Tappable
                key={device.id}
                testID="switch"
                aria-label={`${device.name} ${device.position}`}
                onPress={() => onSwitch(device)}
                style={[over(device), styles.switch]}
              />
            ))
          : view.terminals.map(terminal => (
              <Tappable
                key={terminal.id}
                testID={hinted?.includes(terminal.id) ? 'hinted-terminal' : 'terminal'}
                role="checkbox"
                aria-label={terminal.name}
                aria-checked={terminal.id === picked}
                onPress={() => onTerminal(terminal)}
                style={over(terminal)}
              >
                <View
                  style={[
                    styles.halo,
                    hinted?.includes(terminal.id) && styles.hinted,
                    terminal.id === picked && styles.picked,
                  ]}
                />
              </Tappable>
            ))}
      </View>
    </ScrollView>
  );
}

// The drawing is on white in both themes, so its marks take the light theme's colours.
const { info, caution } = light.ink;

const useStyles = themedStyles(({ solid, surface }) => ({
  paper: {
    flexGrow: 0,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: surface.track,
    backgroundColor: solid.figure.fill,
  },
  sheet: { width: '100%', maxWidth: 420, marginHorizontal: 'auto' },
  spot: { position: 'absolute', alignItems: 'center', margin: -TOUCH_TARGET / 2 },
  halo: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: `${info}24` },
  hinted: { width: 32, height: 32, borderWidth: 3, borderStyle: 'dotted', borderColor: caution },
  picked: { width: 32, height: 32, borderWidth: 3, borderStyle: 'solid', borderColor: info },
  switch: { borderRadius: radius.button, backgroundColor: `${info}1F` },
}));
