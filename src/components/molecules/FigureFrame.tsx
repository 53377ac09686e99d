import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '../../config';
import type { Figure } from '../../modules/course';
import { radius, space, themedStyles } from '../../theme';
import { Artwork, Glyph, Tappable, Words } from '../atoms';

interface FrameProps {
  /** What is shown, and what a tap does. */
  alt: string;
  action: string;
  onPress(): void;
  children: ReactNode;
  testID?: string;
}

/** A figure on white, in both themes. The hint sits below it, where it can hide nothing. */
export function FigureFrame({ alt, action, children, ...rest }: FrameProps) {
  const styles = useStyles();
  return (
    <Tappable {...rest} aria-label={`${alt} ${action}`} style={styles.frame}>
      <View style={styles.paper}>{children}</View>
      <View style={styles.hint}>
        <Glyph name="enlarge" size={14} ink="accent" />
        <Words kind="cell" ink="accent">
          {action}
        </Words>
      </View>
    </Tappable>
  );
}

interface Props {
  figure: Figure;
  onEnlarge(figure: Figure): void;
  testID?: string;
}

export function FramedFigure({ figure, onEnlarge, testID }: Props) {
  const { question } = useWording();
  return (
    <FigureFrame
      testID={testID}
      alt={figure.alt}
      action={question.enlarge}
      onPress={() => onEnlarge(figure)}
    >
      <Artwork image={figure.image} />
    </FigureFrame>
  );
}

const useStyles = themedStyles(({ solid, surface }) => ({
  frame: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: space.xs },
  paper: {
    borderRadius: radius.inset,
    borderWidth: 1,
    borderColor: surface.track,
    backgroundColor: solid.figure.fill,
    overflow: 'hidden',
  },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    marginBottom: -space.xs,
  },
}));
