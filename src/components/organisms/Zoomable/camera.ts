import type { Region } from '../../../modules/bank';

// Gestures call all of these on the UI thread, so each is a worklet, declared before its callers.

export type Size = Pick<Region, 'width' | 'height'>;

/** The point of the content at the middle of the screen, and screen points to a content unit. */
export interface Camera {
  x: number;
  y: number;
  scale: number;
}

export interface Stage {
  content: Size;
  screen: Size;
  /** How much of the content spans the screen's shorter side at full zoom. */
  closest: number;
}

function scaleToFit({ width, height }: Size, screen: Size): number {
  'worklet';
  return Math.min(screen.width / width, screen.height / height);
}

function limitScale(scale: number, { content, screen, closest }: Stage): number {
  'worklet';
  const least = scaleToFit(content, screen);
  return Math.max(least, Math.min(scale, Math.min(screen.width, screen.height) / closest));
}

function limitCentre(centre: number, length: number, seen: number): number {
  'worklet';
  return seen >= length ? length / 2 : Math.min(Math.max(centre, seen / 2), length - seen / 2);
}

/** The nearest camera that keeps the content on the screen. */
export function limited(camera: Camera, stage: Stage): Camera {
  'worklet';
  const scale = limitScale(camera.scale, stage);
  return {
    scale,
    x: limitCentre(camera.x, stage.content.width, stage.screen.width / scale),
    y: limitCentre(camera.y, stage.content.height, stage.screen.height / scale),
  };
}

export function lookingAt(region: Region, stage: Stage, scale?: number): Camera {
  'worklet';
  const centre = { x: region.x + region.width / 2, y: region.y + region.height / 2 };
  return limited({ ...centre, scale: scale ?? scaleToFit(region, stage.screen) }, stage);
}

/** Zooms so that what is under the screen point (x, y) stays there. */
export function zoomed(camera: Camera, factor: number, x: number, y: number, stage: Stage): Camera {
  'worklet';
  const scale = limitScale(camera.scale * factor, stage);
  const shift = 1 / camera.scale - 1 / scale;
  const { width, height } = stage.screen;
  return limited(
    { scale, x: camera.x + (x - width / 2) * shift, y: camera.y + (y - height / 2) * shift },
    stage,
  );
}

export function dragged({ x, y, scale }: Camera, dx: number, dy: number, stage: Stage): Camera {
  'worklet';
  return limited({ scale, x: x - dx / scale, y: y - dy / scale }, stage);
}

export function seenBy({ x, y, scale }: Camera, screen: Size): Region {
  'worklet';
  const width = screen.width / scale;
  const height = screen.height / scale;
  return { x: x - width / 2, y: y - height / 2, width, height };
}
