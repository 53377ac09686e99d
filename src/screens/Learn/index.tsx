import { useState } from 'react';
import { Card, Chip, GlyphButton, SectionTitle } from '../../components/atoms';
import { FilterPills, ListRow, SkillChips } from '../../components/molecules';
import { ListPage } from '../../components/templates';
import { useWording } from '../../config';
import { useGo, useLearner, useProgress } from '../../hooks';
import { TOPICS } from '../../modules/bank';
import type { TopicId } from '../../modules/bank';
import { stageOf } from '../../modules/coach';
import type { Skill } from '../../modules/course';
import { answeredCount, unfinishedRun } from '../../modules/exam';

export function Learn() {
  const { common, home, language, learn, lists, search, topics } = useWording();
  const go = useGo();
  const { skills, statuses, now } = useLearner();
  const runs = useProgress(progress => progress.runs);
  const [topic, setTopic] = useState<TopicId>('theory');

  function renderRow(skill: Skill, isFirst: boolean) {
    const drill = unfinishedRun({ runs }, { mode: 'drill', subject: skill.id });
    return (
      <ListRow
        testID={`skill-${skill.id}`}
        title={skill.name[language]}
        isFirst={isFirst}
        onPress={() => go.toNote(skill.id)}
      >
        <SkillChips skill={skill} stage={stageOf(skill, statuses[skill.id]?.memory, now)}>
          {drill && (
            <Chip
              label={learn.drillUnderWay(answeredCount(drill), drill.session.questionIds.length)}
              tone="accent"
            />
          )}
        </SkillChips>
      </ListRow>
    );
  }

  return (
    <ListPage
      title={home.learn}
      onBack={go.back}
      action={
        <GlyphButton
          testID="open-search"
          icon="search"
          name={search.title}
          onPress={() => go.push('Search')}
        />
      }
      rows={skills.filter(skill => skill.topic === topic)}
      keyOf={skill => skill.id}
      renderRow={renderRow}
    >
      <Card flush>
        <ListRow
          testID="open-trainer"
          icon="wiring"
          title={learn.trainer}
          hint={learn.trainerHint}
          isFirst
          onPress={() => go.push('Trainer')}
        />
        <ListRow
          testID="open-book"
          icon="picture"
          title={learn.book}
          hint={learn.bookHint}
          onPress={() => go.push('PictureBook')}
        />
        <ListRow
          testID="open-trial"
          icon="clock"
          title={common.paper()}
          hint={learn.trialHint}
          onPress={() => go.push('ExamStart', {})}
        />
      </Card>
      <SectionTitle text={learn.notes} />
      <FilterPills
        name={lists.byTopic}
        options={TOPICS.map(value => ({ value, label: topics[value], testID: `filter-${value}` }))}
        selected={topic}
        onSelect={setTopic}
      />
    </ListPage>
  );
}
