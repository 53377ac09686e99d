import { Scroller } from '../atoms';
import { Frame } from './Frame';
import type { FrameProps } from './Frame';

export function ScrollPage({ children, ...frame }: FrameProps) {
  return (
    <Frame {...frame}>
      <Scroller>{children}</Scroller>
    </Frame>
  );
}
