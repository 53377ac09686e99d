import { Card, Panel, Prose } from '../../components/atoms';
import { FramedFigure, ItemGrid, ListRow } from '../../components/molecules';
import { ScrollPage } from '../../components/templates';
import { useWording } from '../../config';
import { useServices } from '../../context';
import { useGo, useTeaching } from '../../hooks';
import { showsItem } from '../../modules/course';
import type { ScreenProps } from '../../navigation/routes';

export function BookEntry({ route }: ScreenProps<'BookEntry'>) {
  const { id } = route.params;
  const { skills } = useServices();
  const { book, language, learn } = useWording();
  const go = useGo();
  const teaching = useTeaching();
  if (!teaching) return null;

  const item = teaching.item(id);
  const related = [
    { title: book.objects, items: item.objects.map(teaching.item) },
    { title: book.symbols, items: teaching.items.filter(symbol => symbol.objects.includes(id)) },
    { title: book.lookAlikes, items: item.lookAlikes.map(teaching.item) },
  ].filter(({ items }) => items.length);
  const lessons = teaching.lessons.filter(lesson => showsItem(lesson, id));

  return (
    <ScrollPage title={learn.book} onBack={go.back}>
      <Card title={item.name} testID="book-entry">
        <FramedFigure figure={{ image: id, alt: item.look }} onEnlarge={go.toFigure} />
        <Panel title={book.use}>
          <Prose text={item.use} kind="explanation" />
        </Panel>
        <Panel title={book.clue} tone="caution">
          <Prose text={item.clue} kind="explanation" />
        </Panel>
      </Card>
      {related.map(({ title, items }) => (
        <Card key={title} title={title}>
          <ItemGrid items={items} onOpen={go.toItem} />
        </Card>
      ))}
      <Card title={learn.notes} flush>
        {skills
          .filter(skill => lessons.some(lesson => lesson.skill === skill.id))
          .map(skill => (
            <ListRow
              key={skill.id}
              title={skill.name[language]}
              onPress={() => go.toNote(skill.id)}
            />
          ))}
      </Card>
    </ScrollPage>
  );
}
