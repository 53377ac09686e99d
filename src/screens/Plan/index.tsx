import { ActionButton } from '../../components/atoms';
import { PlanArt, Zoomable } from '../../components/organisms';
import { Frame } from '../../components/templates';
import { useWording } from '../../config';
import { useGo, usePlanSheet } from '../../hooks';
import { wholeOf } from '../../modules/bank';
import type { ScreenProps } from '../../navigation/routes';

/** At full zoom a tile has about one pixel for each of a phone's. */
const CLOSEST_UNITS = 220;

/** The zoom that the candidate last chose on each plan holds for its next question. */
const chosenZoom = new Map<string, number>();

export function Plan({ route: { params: view } }: ScreenProps<'Plan'>) {
  const { viewer } = useWording();
  const go = useGo();
  const sheet = usePlanSheet(view.sheet);
  return (
    <Frame
      title={viewer.plan}
      onBack={go.back}
      action={
        <ActionButton
          testID="plan-notes"
          label={viewer.notes}
          look="quiet"
          onPress={() => go.toPlan(view, 'notes')}
        />
      }
    >
      {sheet && (
        <Zoomable
          content={sheet}
          alt={sheet.description}
          closest={CLOSEST_UNITS}
          start={view.atBoard ? sheet.board : view.focus}
          startScale={view.atBoard ? undefined : chosenZoom.get(sheet.id)}
          onZoom={scale => chosenZoom.set(sheet.id, scale)}
          places={[
            { label: viewer.callout, region: view.focus, testID: 'plan-callout' },
            { label: viewer.board, region: sheet.board, testID: 'plan-board' },
          ]}
        >
          {seen => <PlanArt sheet={sheet} view={view} frame={wholeOf(sheet)} seen={seen} />}
        </Zoomable>
      )}
    </Frame>
  );
}
