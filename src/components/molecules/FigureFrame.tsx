import { memo } from 'react';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useWording } from '../../config';
import type { Figure } from '../../modules/course';
import { radius, space, themedStyles } from '../../theme';
import { Artwork, Glyph, Tappable, Words } from '../atoms';
import type { GlyphName } from '../atoms';

export const FigureHint = memo(({ icon, text }: { icon: GlyphName; text: string }) => (
  <View style={useStyles().hint}>
    <Glyph name={icon} size={14} ink="accent" />
    <Words kind="cell" ink="accent">
      {text}
    </Words>
  </View>
));

const WIDEST = 420;

interface FrameProps {
  /** What is shown, and what a tap does. */
  name: string;
  hint?: string;
  onPress(): void;
  children: ReactNode;
  testID?: string;
}

/** A figure on white, in both themes. Its hint sits below it, where it can hide nothing. */
export function FigureFrame({ name, hint, children, ...rest }: FrameProps) {
  const styles = useStyles();
  // On its side, a phone has width to spare and no height.
  const maxWidth = Math.min(WIDEST, useWindowDimensions().height * 0.8);
  return (
    <Tappable {...rest} aria-label={name} style={[styles.frame, { maxWidth }]}>
      <View style={styles.paper}>{children}</View>
      {hint !== undefined && <FigureHint icon="enlarge" text={hint} />}
    </Tappable>
  );
}

interface Props {
  figure: Figure;
  onEnlarge(figure: Figure): void;
  testID?: string;
}

export function FramedFigure({ figure, onEnlarge, testID }: Props) {
  const { enlarge } = useWording().question;
  return (
    <FigureFrame
      testID={testID}
      name={`${figure.alt} ${enlarge}`}
      hint={enlarge}
      onPress={() => onEnlarge(figure)}
    >
      <Artwork image={figure.image} />
    </FigureFrame>
  );
}

const useStyles = themedStyles(({ solid, surface }) => ({
  frame: {
    width: '100%',
    alignSelf: 'center',
    gap: space.xs,
    marginBottom: -space.xs,
  },
  paper: {
    borderRadius: radius.inset,
    borderWidth: 1,
    borderColor: surface.track,
    backgroundColor: solid.figure.fill,
    overflow: 'hidden',
  },
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
}));
