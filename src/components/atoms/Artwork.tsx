import { createContext, memo, useContext, useId } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { isDrawing } from '../../modules/bank';
import type { BankSource, ImageRef } from '../../modules/bank';
import { viewOf } from '../../modules/drawing';

export const BundledImages = createContext<BankSource['images']>({});

const UNKNOWN_SIZE = { width: 4, height: 3 };

export function useImageSize(image: ImageRef): { width: number; height: number } {
  const bundled = useContext(BundledImages);
  return isDrawing(image) ? viewOf(image) : (bundled[image] ?? UNKNOWN_SIZE);
}

interface Props {
  image: ImageRef;
  /** Without it the image is left to the control that it sits in to describe. */
  alt?: string;
  style?: StyleProp<ViewStyle>;
}

/** A bundled PNG or a generated SVG, as wide as its place and at its own proportions. */
export const Artwork = memo(({ image, alt, style }: Props) => {
  const { width, height } = useImageSize(image);
  const bundled = useContext(BundledImages);
  // In a browser all SVGs share one set of ids, and a hidden screen's gradient paints nothing.
  const scope = useId().replace(/\W/g, '');
  return (
    <View
      {...(alt ? { accessible: true, role: 'img', 'aria-label': alt } : { 'aria-hidden': true })}
      style={style ?? [styles.wide, { aspectRatio: width / height }]}
    >
      {isDrawing(image) ? (
        <SvgXml
          xml={image.replace(/( id="|url\(#|href="#)/g, `$1${scope}`)}
          width="100%"
          height="100%"
        />
      ) : (
        <Image
          key={image}
          source={bundled[image]?.asset()}
          resizeMethod="none"
          resizeMode="stretch"
          fadeDuration={0}
          style={styles.image}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  wide: { width: '100%' },
  image: { width: '100%', height: '100%' },
});
