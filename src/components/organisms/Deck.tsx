import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme';
import { Layer, useIsPainted } from '../atoms';

interface Props {
  at: number;
  count: number;
  renderPage(at: number): ReactNode;
}

/** One page at a time. While it is read, the next is drawn offstage, pictures and all. */
export function Deck({ at, count, renderPage }: Props) {
  const pages = useIsPainted(at) && at + 1 < count ? [at, at + 1] : [at];
  return (
    <View style={layout.fill}>
      {pages.map(page => (
        <Layer key={page} isOffstage={page !== at}>
          {renderPage(page)}
        </Layer>
      ))}
    </View>
  );
}
