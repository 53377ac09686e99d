import type { ReactNode } from 'react';
import { useWording } from '../../config';
import type { Figure, Item, Note, Skill } from '../../modules/course';
import { AfterPaint, Card, Panel, Prose, Words } from '../atoms';
import { DataTable, FramedFigure, ItemGrid, Points, Working } from '../molecules';

interface Props {
  skill: Skill;
  note: Note;
  items: readonly Item[];
  chips?: ReactNode;
  onEnlarge(figure: Figure): void;
  onOpenItem(id: string): void;
}

export function NoteBody({ skill, note, items, chips, onEnlarge, onOpenItem }: Props) {
  const { note: wording, explanation, language } = useWording();
  const { example } = note;
  return (
    <>
      <Card testID="note" title={skill.name[language]}>
        {chips}
        <Points lines={note.rule.split(/\n+/)} />
        <AfterPaint>
          {note.figures.map(figure => (
            <FramedFigure key={figure.image} figure={figure} onEnlarge={onEnlarge} />
          ))}
          {note.tables.map((table, at) => (
            <DataTable key={at} table={table} />
          ))}
          {items.length > 0 && <ItemGrid items={items} onOpen={onOpenItem} />}
        </AfterPaint>
      </Card>
      <AfterPaint>
        <Card title={wording.why} dense>
          <Prose text={note.why} kind="explanation" />
        </Card>
        <Card title={wording.example} dense>
          <Prose text={example.text} kind="explanation" />
          {example.figure && <FramedFigure figure={example.figure} onEnlarge={onEnlarge} />}
          <Working steps={example.working} />
        </Card>
        <Panel tone="caution" title={wording.trap}>
          <Prose text={note.trap} kind="explanation" />
        </Panel>
        <Words kind="caption" ink="muted">
          {explanation.source(note.source)}
        </Words>
      </AfterPaint>
    </>
  );
}
