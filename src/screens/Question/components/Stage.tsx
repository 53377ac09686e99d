import { useDeferredValue, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Layer, useMeasuredSize } from '../../../components/atoms';
import { Deck, ExplanationSheet } from '../../../components/organisms';
import { useWording } from '../../../config';
import type { Label, Question } from '../../../modules/bank';
import { questionAt } from '../../../modules/exam';
import { useScreenReader } from '../../../platform/device';
import { layout, useTheme } from '../../../theme';
import { QuestionPage } from './QuestionPage';

interface Props {
  questions: Question[];
  turn: number;
  chosen?: Label;
  onChoose(label: Label): void;
  explanation?: ReactNode;
}

const PEEK_SHARE = 0.38;
const FULL_SHARE = 0.92;
/** Below this height, at the usual text size, a sheet would leave no room for the question. */
const LEAST_HEIGHT_FOR_SHEET = 380;

/** The question, with its explanation in a sheet or, where a sheet would not serve, in the page. */
export function Stage({ questions, turn, chosen, onChoose, explanation }: Props) {
  const { title } = useWording().explanation;
  const { textScale } = useTheme();
  const [size, onLayout] = useMeasuredSize();
  const [isSheetStuck, setIsSheetStuck] = useState(false);

  const height = size?.height ?? 0;
  const peek = Math.round(height * PEEK_SHARE);
  const isInline = useScreenReader() || isSheetStuck || height < LEAST_HEIGHT_FOR_SHEET * textScale;
  // A tap paints the verdict or the next question first. The explanation is far more work, so it
  // is put up, and taken down, just afterwards.
  const lagging = useDeferredValue(explanation);
  const laggingTurn = useDeferredValue(turn);
  const isExplained = !!lagging && laggingTurn === turn;

  const inline = isInline && <Card title={title}>{lagging}</Card>;
  const room = isExplained ? { covered: peek, left: height - peek, inline } : undefined;
  const renderPage = (at: number) => (
    <QuestionPage
      question={questionAt(questions, at)}
      onChoose={onChoose}
      {...(at === turn && { chosen, room })}
    />
  );

  return (
    <View testID="stage" style={layout.fill} onLayout={onLayout}>
      <Deck at={turn} count={questions.length} renderPage={renderPage} />
      {!isInline && (
        <Layer isOffstage={!isExplained}>
          <ExplanationSheet
            turn={laggingTurn}
            peek={peek}
            full={Math.round(height * FULL_SHARE)}
            onStuck={() => setIsSheetStuck(true)}
          >
            {lagging}
          </ExplanationSheet>
        </Layer>
      )}
    </View>
  );
}
