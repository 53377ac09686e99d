import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ExamNo, PlanView } from '../modules/bank';
import type { Figure } from '../modules/course';

export type TabRoutes = {
  Home: undefined;
  Review: undefined;
  Bookmarks: undefined;
  Stats: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With no number, the 実力テスト. */
  ExamStart: { examNo?: ExamNo };
  Question: { sessionId: string };
  Sitting: { sessionId: string };
  Result: { sessionId: string };
  Summary: { sessionId: string };
  PastResults: { papers: (ExamNo | undefined)[] };
  /** From a run's result, it also shows the answer given in that run. */
  QuestionDetail: { questionId: string; sessionId?: string };
  Figure: Figure;
  Plan: PlanView & { atBoard?: boolean };
  PlanNotes: { sheet: string };
  Settings: undefined;
  Licences: { name?: string };
  Learn: undefined;
  Note: { skill: string };
  PictureBook: undefined;
  BookEntry: { id: string };
  Search: undefined;
  Trainer: undefined;
  WiringSteps: { questionId: string };
  DrawWiring: { level: string };
  ChooseStudy: undefined;
  ExamDate: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
