import { Image, StyleSheet, View } from 'react-native';
import { Card } from '../../components/atoms';
import { ListRow } from '../../components/molecules';
import { ScrollPage } from '../../components/templates';
import { useWording } from '../../config';
import { useServices } from '../../context';
import { useGo, useProgress } from '../../hooks';
import { EXAM_NUMBERS } from '../../modules/bank';
import { bookmarkedIds, reviewSet, standingOf } from '../../modules/exam';
import { layout, space } from '../../theme';
import { ExamCard } from './components/ExamCard';
import { LeadCard } from './components/LeadCard';
import { Tile } from './components/Tile';

export function Home() {
  const { bank } = useServices();
  const { common, home, tabs } = useWording();
  const go = useGo();
  const progress = useProgress(all => all);
  const bookmarked = bookmarkedIds(progress.bookmarks, bank.exists);
  return (
    <ScrollPage
      isTab
      title={common.appName}
      leading={
        <Image source={require('../../../assets/brand/mark.png')} aria-hidden style={styles.mark} />
      }
    >
      <LeadCard />
      <View style={layout.stack}>
        {EXAM_NUMBERS.map(examNo => (
          <ExamCard key={examNo} examNo={examNo} standing={standingOf(progress, examNo)} />
        ))}
      </View>
      <View style={styles.tiles}>
        <Tile
          icon="repeat"
          title={tabs.Review}
          count={reviewSet(progress.statuses, bank.questions).length}
          drills={progress.drillMistakes.length}
          countID="review-count"
          onPress={() => go.toTab('Review')}
        />
        <Tile
          icon="bookmark"
          title={tabs.Bookmarks}
          count={bookmarked.bank.length}
          drills={bookmarked.drill.length}
          countID="bookmark-count"
          onPress={() => go.toTab('Bookmarks')}
        />
      </View>
      <Card flush>
        <ListRow
          testID="learn"
          icon="book"
          title={home.learn}
          hint={home.learnHint}
          isFirst
          onPress={() => go.push('Learn')}
        />
      </Card>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  mark: { width: 34, height: 34 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
