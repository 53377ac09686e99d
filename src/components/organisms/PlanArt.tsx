import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanSheet, PlanView, Region } from '../../modules/bank';
import { wholeOf } from '../../modules/bank';
import { Artwork } from '../atoms';

interface Props {
  sheet: PlanSheet;
  view: PlanView;
  /** The part of the sheet that this fills. */
  frame: Region;
  /** The part of it that is on screen. Only tiles there are decoded, as each takes megabytes. */
  seen: Region;
}

/** Across more of the sheet than this, its small copy is as sharp as the screen. */
const OVERVIEW_SHARE = 0.75;

const overlaps = (a: Region, b: Region) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

function placed({ x, y, width, height }: Region, frame: Region) {
  return {
    position: 'absolute',
    left: `${(100 * (x - frame.x)) / frame.width}%`,
    top: `${(100 * (y - frame.y)) / frame.height}%`,
    width: `${(100 * width) / frame.width}%`,
    height: `${(100 * height) / frame.height}%`,
  } as const;
}

export const PlanArt = memo(({ sheet, view, frame, seen }: Props) => {
  const isClose = seen.width < sheet.width * OVERVIEW_SHARE;
  const tiles = isClose ? sheet.tiles.filter(tile => overlaps(tile, seen)) : [];
  const mayMove = frame !== seen;
  return (
    <View style={[styles.frame, { aspectRatio: frame.width / frame.height }]}>
      {(mayMove || !isClose) && (
        <Artwork image={sheet.overview} style={placed(wholeOf(sheet), frame)} />
      )}
      {tiles.map(tile => (
        <Artwork key={tile.image} image={tile.image} style={placed(tile, frame)} />
      ))}
      {view.overlay !== undefined && (
        <Artwork image={view.overlay} style={placed(view.focus, frame)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ frame: { width: '100%', overflow: 'hidden' } });
