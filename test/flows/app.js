import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { App } from '../../App';
import { indexBank, LABELS } from '../../src/modules/bank';
import { bundledBank, bundledCourse } from '../../src/services/bundledContent';
import { teaching } from '../../src/services/bundledTeaching';
import { createRig, labelFor } from '../records/rig';

export const bank = indexBank(bundledBank.data);

const course = { skills: bundledCourse.skills, load: async () => teaching };

/** The whole app on the real bank and real SQLite. `prepare` makes records before it opens. */
export async function openApp({ prepare = () => {}, data = bundledBank.data } = {}) {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const backHandlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.unshift(handler);
    return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
  });

  const rig = await createRig();
  prepare(rig);
  const wait = (milliseconds = 0) =>
    act(async () => {
      await rig.clock.pass(milliseconds);
      jest.advanceTimersByTime(Math.min(milliseconds, 5000));
    });
  async function mount() {
    render(
      <App
        bank={{ ...bundledBank, data }}
        course={course}
        records={rig.records}
        clock={rig.clock}
      />,
    );
    await wait();
  }
  async function tap(...ids) {
    for (const id of ids) {
      const target = screen.getByTestId(id);
      fireEvent.press(within(target).queryAllByRole('button')[0] ?? target);
      await wait();
    }
  }
  await mount();

  return Object.assign(rig, {
    wait,
    tap,
    choose: (question, isRight) => tap(`choice-${LABELS.indexOf(labelFor(question, isRight))}`),
    measure: (id, width, height) =>
      fireEvent(screen.getByTestId(id), 'layout', { nativeEvent: { layout: { width, height } } }),
    /** Gives whether the app took it; if not, Android closes the app. */
    async pressBack() {
      let isTaken;
      act(() => {
        isTaken = backHandlers.some(handler => handler());
      });
      await wait();
      return isTaken;
    },
    async remount({ isKilled }) {
      screen.unmount();
      if (isKilled) await rig.launch();
      await mount();
    },
  });
}

/** Records in which exam 1 has `count` answers, the first `right` of them correct. */
export const examAnswered = (count, right) => rig => {
  const id = rig.startExam();
  bank
    .paper(1)
    .slice(0, count)
    .forEach((question, at) => rig.answer(id, question, at < right));
};
