import { wordsOfNote } from '../../../src/modules/course';
import type { Item, Skill } from '../../../src/modules/course';
import type { Content } from '../load';
import { letteringOf } from '../words';
import { drillFaults } from './drills';
import { broken, glyphFaults, proseFaults } from './rules';

function needsItself(skill: Skill, skills: Skill[]): boolean {
  const reached = new Set(skill.needs);
  for (const id of reached)
    skills.find(one => one.id === id)?.needs.forEach(need => reached.add(need));
  return reached.has(skill.id);
}

function itemFaults(item: Item, items: Item[]): string[] {
  const { id, name, use, look, clue, lookAlikes, objects } = item;
  const unknown = [...lookAlikes, ...objects].filter(other => !items.some(one => one.id === other));
  const twins = items.filter(
    one => lookAlikes.includes(one.id) && (one.use === use || one.clue === clue),
  );
  return [
    ...[name, use, look, clue].flatMap(proseFaults),
    ...broken(
      unknown.length && `there is no ${unknown.join(', ')}`,
      twins.length && `its use or clue is also that of ${twins.map(one => one.id).join(', ')}`,
      look.includes(name) && 'its description names it',
      items.some(one => one.id !== id && one.kind === item.kind && one.name === name) &&
        'another has the same name',
    ),
  ];
}

export function checkCourse(content: Content, only?: RegExp) {
  const { faults, skills, course, gallery, generator } = content;
  for (const item of course.items) {
    faults.add(`content/${item.kind}s (${item.id})`, ...itemFaults(item, course.items));
  }
  for (const [key, svg] of gallery.drawings) faults.add(key, ...glyphFaults(letteringOf(svg)));

  for (const skill of skills) {
    const file = `content/lessons/${skill.topic}/${skill.id}.yaml`;
    if (only && !only.test(file)) continue;
    const lesson = course.lessons.find(one => one.skill === skill.id);
    const unknown = skill.needs.filter(need => !skills.some(({ id }) => id === need));
    faults.add(
      file,
      ...broken(
        !lesson && 'the skill has no lesson',
        unknown.length && `needs: there is no skill ${unknown.join(', ')}`,
        needsItself(skill, skills) && 'needs: it comes before itself',
      ),
    );
    if (!lesson) continue;
    faults.add(file, ...wordsOfNote(lesson.note).flatMap(proseFaults));
    faults.add(file, ...faults.fromEach([file], () => drillFaults(skill, generator)));
  }
}
