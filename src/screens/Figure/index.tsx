import { Artwork, useImageSize } from '../../components/atoms';
import { Zoomable } from '../../components/organisms';
import { Frame } from '../../components/templates';
import { useWording } from '../../config';
import { useGo } from '../../hooks';
import { wholeOf } from '../../modules/bank';
import type { ScreenProps } from '../../navigation/routes';

/** Android draws an SVG into a bitmap of its layout size, which must stay about a screen's worth. */
const LAYOUT_AREA = 640 * 640;
const MOST_ZOOM = 3;

export function Figure({ route }: ScreenProps<'Figure'>) {
  const { image, alt } = route.params;
  const { width, height } = useImageSize(image);
  const scale = Math.sqrt(LAYOUT_AREA / (width * height));
  const content = { width: width * scale, height: height * scale };
  return (
    <Frame title={useWording().viewer.figure} onBack={useGo().back}>
      <Zoomable
        content={content}
        alt={alt}
        closest={content.width / MOST_ZOOM}
        start={wholeOf(content)}
      >
        {() => <Artwork image={image} />}
      </Zoomable>
    </Frame>
  );
}
