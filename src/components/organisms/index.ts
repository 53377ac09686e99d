export * from './Choices';
export * from './Deck';
export * from './Dialog';
export * from './Explanation';
// By name, so that its library is not run until a sheet is wanted.
export { ExplanationSheet } from './ExplanationSheet';
export * from './MonthGrid';
export * from './NoteBody';
export * from './Notice';
export * from './PlanArt';
export * from './QuestionCard';
export * from './QuestionList';
export * from './ScoreCard';
export * from './SittingList';
export * from './TopBar';
export * from './Zoomable';
