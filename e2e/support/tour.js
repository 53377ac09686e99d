import { choiceOf, paper } from './candidate';

/** Draws a whole 複線図 by following the hints. */
export async function drawByHints({ find, tap }) {
  while (!(await find('another').count())) {
    await tap('hint');
    for (const terminal of await find('hinted-terminal').all()) await terminal.tap();
  }
}

/** Walks through every screen in its empty and full states, calling `look` with each one's name. */
export async function tour(app, look) {
  const { find, tap } = app;
  const [first, second] = paper(1);
  const visit = async (name, ...ids) => {
    await tap(...ids);
    await look(name);
  };
  const tapFirst = id => find(id).first().tap();

  await visit('home, empty', 'tab-home');
  await visit('review, empty', 'tab-review');
  await visit('bookmarks, empty', 'tab-bookmarks');
  await visit('stats, empty', 'tab-stats');
  await visit('settings', 'open-settings');
  await visit('reset', 'reset', 'keep-bookmarks');
  await visit('licences', 'dialog-cancel', 'open-licences');
  await tapFirst('licence');
  await look('a licence');

  await tap('back', 'back', 'back', 'tab-home', 'exam-date', 'next-month', 'next-month');
  await tapFirst(/^day-.*-21$/);
  await look('exam date');
  await visit('choose study', 'save-date', 'choose-study');
  await visit('a new skill', 'back', 'todays-study');
  await visit('a drill question', 'next', 'bookmark', 'choice-0');

  await visit('exam start', 'quit', 'exam-card-1');
  await visit('question', 'start-new');
  await visit('figure', 'figure');
  await visit('wrong answer', 'back', 'bookmark', choiceOf(first, false));
  await app.readOn();
  await look('explanation');
  await visit('right answer', 'next', choiceOf(second, true));
  await visit('question detail', 'quit', 'tab-review', `question-row-${first.id}`);
  await visit('summary', 'back', 'start-review', choiceOf(first, false), 'next');

  await visit(
    'timed question',
    'home',
    'exam-card-2',
    'start-timed',
    'flag',
    choiceOf(paper(2)[0], true),
  );
  await visit('overview', 'overview');
  await visit('picture choices', 'cell-41', choiceOf(paper(2)[40], false));
  await visit('plan', 'figure');
  await visit('plan notes', 'plan-notes');
  await visit('handing in', 'back', 'back', 'hand-in');
  await visit('result', 'dialog-confirm');
  await visit('graded pictures', 'question-row-m2-q41');

  await visit('learn', 'back', 'home', 'learn');
  await visit('note', 'filter-installation', 'skill-joint-taping');
  await visit('level check', 'back', 'open-trial');
  await visit('picture book', 'back', 'open-book');
  await visit('book entry', 'item-pic_capacitor');
  await visit('search, empty', 'back', 'back', 'open-search');
  await find('search-field').fill('せっち');
  await look('search');
  await visit('trainer', 'back', 'open-trainer');
  await visit('drawing', 'draw-1', 'check');
  await drawByHints(app);
  await look('drawing, finished');
  await tap('back', 'train-5', 'choice-0');
  await app.readOn();
  await visit('wiring steps', 'open-steps', 'next');

  await visit('home', 'back', 'quit', 'back', 'back');
  await visit('review', 'tab-review');
  await visit('bookmarks', 'tab-bookmarks', 'section-drill');
  await visit('stats', 'tab-stats');
}
