import { useServices } from '../context';
import { useGo } from './useGo';
import { useTeaching } from './useTeaching';

/** The props that show a skill's note, once the course has loaded. */
export function useNote(id: string) {
  const skill = useServices().skills.find(one => one.id === id);
  const teaching = useTeaching();
  const go = useGo();
  if (!teaching) return undefined;
  const note = teaching.lessons.find(lesson => lesson.skill === id)?.note;
  if (!skill || !note) throw new Error(`The course has no skill ${id}`);
  return {
    skill,
    note,
    items: note.items.map(teaching.item),
    onEnlarge: go.toFigure,
    onOpenItem: go.toItem,
  };
}
