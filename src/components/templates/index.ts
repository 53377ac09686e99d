export * from './Frame';
export * from './ListPage';
export * from './QuestionListPage';
export * from './ScrollPage';
export * from './TroublePage';
export * from './WaitingPage';
