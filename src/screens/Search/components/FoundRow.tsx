import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../../components/atoms';
import { ListRow, QuestionRow } from '../../../components/molecules';
import { useWording } from '../../../config';
import { useGo } from '../../../hooks';
import type { Found } from '../../../modules/teaching';
import { radius } from '../../../theme';

export const FoundRow = memo(({ hit, isFirst }: { hit: Found; isFirst: boolean }) => {
  const { language, learn, note, topics } = useWording();
  const go = useGo();
  if ('question' in hit)
    return <QuestionRow question={hit.question} isFirst={isFirst} onOpen={go.toQuestion} />;
  if ('skill' in hit) {
    const { name, topic } = hit.skill;
    return (
      <ListRow
        testID={`skill-${hit.id}`}
        title={name[language]}
        hint={`${note.title} · ${topics[topic]}`}
        isFirst={isFirst}
        onPress={() => go.toNote(hit.id)}
      />
    );
  }
  return (
    <ListRow
      testID={`item-${hit.id}`}
      title={hit.item.name}
      hint={`${learn.book} · ${hit.item.family}`}
      isFirst={isFirst}
      onPress={() => go.toItem(hit.id)}
      trailing={
        <View style={styles.thumbnail}>
          <Artwork image={hit.id} />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: 64, borderRadius: radius.box, overflow: 'hidden' },
});
