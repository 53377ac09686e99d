import { isDeepStrictEqual } from 'node:util';
import { isDrawing } from '../../../src/modules/bank';
import type { BankQuestion, ImageRef, PlanSheet } from '../../../src/modules/bank';
import { viewOf } from '../../../src/modules/drawing';
import type { Content } from '../load';
import type { DrawnPlan } from '../load/plans';
import { planCrop } from '../planCrop';
import type { Print } from '../png';

const TILE_UNITS = 340;
const TILE_SCALE = 3;
/** Tiles overlap, so that no hairline shows between them at any zoom. */
const TILE_OVERLAP = 1;

const steps = (length: number) =>
  Array.from({ length: Math.ceil(length / TILE_UNITS) }, (_, at) => ({
    at,
    from: at * TILE_UNITS,
    size: Math.min(TILE_UNITS + TILE_OVERLAP, length - at * TILE_UNITS),
  }));

/** Gives every fixed figure a key. Keys hold only what Android keeps of an asset's name. */
export function createImageSet({ gallery, drawnPlans }: Content) {
  const prints = new Map(
    [...gallery.drawings].map(([key, svg]): [string, Print] => [key, { svg }]),
  );

  function add(name: string, print: Print): string {
    const [same] = [...prints].find(([, other]) => isDeepStrictEqual(other, print)) ?? [];
    const key = same ?? name.toLowerCase().replace(/[^a-z0-9]/g, '_');
    prints.set(key, print);
    return key;
  }

  const keyed = (name: string, image?: ImageRef) =>
    image && isDrawing(image) ? add(name, { svg: image }) : image;

  function withKeys(question: BankQuestion): BankQuestion {
    const { id, examNo, number, plan, choices } = question;
    return {
      ...{ id, examNo, number },
      ...question,
      stemImage: plan
        ? add(`${id}_plan`, planCrop(plan, drawnPlans))
        : keyed(`${id}_stem`, question.stemImage),
      choices: choices.map((choice, at) => ({
        ...choice,
        image: keyed(`${id}_choice${at + 1}`, choice.image),
      })),
      explanationImage: keyed(`${id}_explanation`, question.explanationImage),
    };
  }

  function sheetOf({ plan, svg }: DrawnPlan): PlanSheet {
    const { id, title, description, width, height, notes, board } = plan;
    const tiles = steps(height).flatMap(row =>
      steps(width).map(column => {
        const region = { x: column.from, y: row.from, width: column.size, height: row.size };
        const print = { svg, view: region, width: region.width * TILE_SCALE };
        return { ...region, image: add(`plan_${id}_${row.at}_${column.at}`, print) };
      }),
    );
    const overview = add(`plan_${id}`, planCrop({ sheet: id, focus: viewOf(svg) }, drawnPlans));
    return { id, title, description, width, height, notes, board, overview, tiles };
  }

  return { prints, withKeys, sheetOf };
}
