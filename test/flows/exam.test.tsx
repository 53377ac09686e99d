import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Modal, StyleSheet, Text } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { ScreenStackItem } from 'react-native-screens';
import * as camera from '../../src/components/organisms/Zoomable/camera';
import { faces } from '../../src/theme';
import { plainBank, withBadKey } from '../standIns/banks';
import { bank, examAnswered, openApp } from './app';

const paper = bank.paper(1);
const shown = id => screen.getByTestId(id);
const stack = () => screen.UNSAFE_getAllByType(ScreenStackItem).map(item => item.props);
const setTextScale = fontScale =>
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

beforeEach(() => {
  setTextScale(1);
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
});

test('answering, a kill, resuming, reviewing and bookmarking', async () => {
  const app = await openApp();
  await app.tap('exam-card-1', 'start-new');
  await app.choose(paper[0], true);
  expect(shown('verdict')).toHaveTextContent('○ Correct');
  expect(shown('choice-0')).toBeDisabled();
  await app.tap('next', 'bookmark');
  await app.choose(paper[1], false);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    `Wrong. The answer is ${paper[1].correct}`,
  );

  await app.remount({ isKilled: true });
  expect(shown('review-count')).toHaveTextContent('1');
  await app.tap('continue-1');
  expect(shown('progress')).toHaveTextContent('3 / 50');

  await app.tap('quit', 'tab-review', 'start-review');
  await app.choose(paper[1], true);
  await app.tap('next');
  expect(shown('summary')).toHaveTextContent(/corrected 1 of 1/);
  await app.tap('home', 'tab-bookmarks', `question-row-${paper[1].id}`, 'bookmark', 'back');
  expect(shown('empty-state')).toHaveTextContent(/No bookmarks yet/);
});

test('the last answer leads to a Result that replaces the questions, then statistics and a reset', async () => {
  const app = await openApp({ prepare: examAnswered(49, 30) });
  await app.tap('continue-1');
  expect(stack().at(-1).gestureEnabled).toBe(false);
  await app.choose(paper[49], false);
  await app.tap('next');
  expect(shown('score')).toHaveTextContent(/30 \/ 50 60%Pass/);
  expect(stack()).toHaveLength(2);

  await app.tap('home', 'tab-stats');
  expect(shown('overall-accuracy')).toHaveTextContent(/60%/);
  await app.tap('open-settings', 'reset', 'dialog-confirm', 'dialog-confirm');
  expect(shown('empty-state')).toHaveTextContent(/Finish a question/);
  expect(app.count('Answer')).toBe(0);
});

test('two presses in one tick answer once and move on once', async () => {
  const app = await openApp({ prepare: examAnswered(0, 0) });
  await app.tap('continue-1');
  for (const ids of [
    ['choice-0', 'choice-1'],
    ['next', 'next'],
  ]) {
    const targets = ids.map(shown);
    act(() => targets.forEach(target => fireEvent.press(target)));
    await app.wait();
  }
  expect(app.rows('SELECT chosen FROM Answer')).toEqual([['イ']]);
  expect(shown('progress')).toHaveTextContent('2 / 50');
});

test('an unsaved answer shows the toast, and outlasts a remount, which opens no second database', async () => {
  const app = await openApp({ prepare: examAnswered(0, 0) });
  const sound = app.trouble;
  app.trouble = (statement, run) =>
    statement.startsWith('INSERT') ? Promise.reject(new Error('full')) : run();
  await app.tap('continue-1', 'choice-0');
  expect(shown('toast')).toHaveTextContent(/progress could not be saved/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('could not be saved'),
  );

  const { opens } = app;
  await app.remount({ isKilled: false });
  expect(app.opens).toBe(opens);
  app.trouble = sound;
  await app.wait(5000);
  expect(app.count('Answer')).toBe(1);
});

test('Back closes a dialog, quits a run, climbs the stack, and leaves the app only from Home', async () => {
  const app = await openApp({ prepare: examAnswered(1, 1) });
  await app.tap('exam-card-1', 'start-new');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByTestId('dialog-confirm')).toBeNull();

  await app.tap('resume');
  await app.pressBack();
  expect(stack()).toHaveLength(1);
  await app.tap('tab-stats', 'open-settings');
  expect([await app.pressBack(), await app.pressBack(), await app.pressBack()]).toEqual([
    true,
    true,
    false,
  ]);
  expect(shown('tab-home')).toBeSelected();
});

describe('the explanation', () => {
  async function answered() {
    const app = await openApp({ prepare: examAnswered(0, 0) });
    await app.tap('continue-1');
    app.measure('stage', 390, 700);
    await app.tap('choice-0');
    await app.wait(50);
    return app;
  }

  it('is in a sheet that does not hide it from a screen reader', async () => {
    await answered();
    expect(shown('sheet-handle')).toBeOnTheScreen();
    const grouping = [];
    for (let node = shown('explanation'); node; node = node.parent)
      if (node.props.accessible) grouping.push(node.type);
    expect(grouping).toEqual([]);
  });

  // Jest lays nothing out, so here the real sheet never opens.
  it('moves into the page if the sheet never opens', async () => {
    await (await answered()).wait(1500);
    expect(screen.queryByTestId('sheet-handle')).toBeNull();
    expect(shown('explanation')).toBeVisible();
  });

  it('is in the page from the start under a screen reader', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
    await answered();
    expect(screen.queryByTestId('sheet-handle')).toBeNull();
    expect(shown('explanation')).toBeVisible();
  });

  it('sets all text in our own faces, capped under the largest system size', async () => {
    setTextScale(3.571);
    await answered();
    const texts = screen
      .UNSAFE_getAllByType(Text)
      .map(({ props }) => ({ ...props, ...StyleSheet.flatten(props.style) }));
    expect(
      texts.filter(text => text.fontWeight || !Object.values(faces).includes(text.fontFamily)),
    ).toEqual([]);
    expect(texts.filter(text => text.fontSize && text.allowFontScaling !== false)).toEqual([]);
    expect(Math.max(...texts.map(text => text.fontSize ?? 0))).toBeCloseTo(16 * 2.6);
  });
});

test('a pinch zooms the plan on the UI thread, and the zoom holds for the next question', async () => {
  const app = await openApp({ prepare: examAnswered(30, 30) });
  const scale = async () => {
    await app.wait(300);
    return getAnimatedStyle(shown('zoomed')).transform.at(-1).scale;
  };
  await app.tap('continue-1', 'figure');
  app.measure('zoom-area', 390, 700);
  const opened = await scale();
  const fingers = { focalX: 195, focalY: 350 };
  act(() =>
    fireGestureHandler(getByGestureTestId('pinch'), [
      { state: State.ACTIVE, scale: 1, ...fingers },
      { scale: 0.8, ...fingers },
    ]),
  );
  expect(await scale()).toBeCloseTo(opened * 0.8);

  await app.tap('back', 'choice-0', 'next', 'figure');
  app.measure('zoom-area', 390, 700);
  expect(await scale()).toBeCloseTo(opened * 0.8);
  expect(Object.values(camera).filter(part => !part.__workletHash)).toEqual([]);
  expect(screen.UNSAFE_getAllByType(GestureHandlerRootView)).toHaveLength(1);
});

test('a timed sitting hands itself in when time runs out, even under an open figure', async () => {
  const app = await openApp();
  await app.tap('exam-card-1', 'start-timed');
  await app.choose(paper[0], true);
  expect(screen.queryByTestId('verdict')).toBeNull();
  await app.tap('figure');
  await app.wait(120 * 60_000);
  expect(shown('score')).toHaveTextContent(/^1 \/ 50/);
  expect(shown('time-taken')).toHaveTextContent(/120 min 0 s/);
  expect([stack().length, app.count('Answer')]).toEqual([2, 1]);
});

test('today’s study opens a new skill with its note, and the trainer draws and explains a circuit', async () => {
  const app = await openApp();
  await app.tap('todays-study');
  expect(shown('note')).toBeOnTheScreen();
  await app.tap('next', 'choice-0', 'quit', 'learn', 'open-trainer', 'train-5', 'choice-0');
  await app.wait(50);
  await app.tap('open-steps', 'next');
  expect(shown('step')).toHaveTextContent(/Step 2 of/);
  expect([app.count('Answer'), app.count('QuestionStatus')]).toEqual([2, 0]);
});

test('a bank with the required fields alone can be sat, and a faulty one cannot', async () => {
  const app = await openApp({ data: plainBank() });
  await app.tap('exam-card-2', 'start-new', 'choice-3');
  await app.wait(50);
  expect(shown('explanation')).toHaveTextContent(/第2回の問1の解説/);
  screen.unmount();

  await openApp({ data: withBadKey(plainBank()) });
  expect(shown('integrity-error')).toBeOnTheScreen();
  expect(screen.queryByTestId('tab-home')).toBeNull();
});
