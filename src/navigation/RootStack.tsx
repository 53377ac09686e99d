import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { TapShield } from '../components/atoms';
import { BookEntry } from '../screens/BookEntry';
import { ChooseStudy } from '../screens/ChooseStudy';
import { DrawWiring } from '../screens/DrawWiring';
import { ExamDate } from '../screens/ExamDate';
import { ExamStart } from '../screens/ExamStart';
import { Figure } from '../screens/Figure';
import { Learn } from '../screens/Learn';
import { Licences } from '../screens/Licences';
import { Note } from '../screens/Note';
import { PastResults } from '../screens/PastResults';
import { PictureBook } from '../screens/PictureBook';
import { Plan } from '../screens/Plan';
import { PlanNotes } from '../screens/PlanNotes';
import { Question } from '../screens/Question';
import { QuestionDetail } from '../screens/QuestionDetail';
import { Result } from '../screens/Result';
import { Search } from '../screens/Search';
import { Settings } from '../screens/Settings';
import { Sitting } from '../screens/Sitting';
import { Summary } from '../screens/Summary';
import { Trainer } from '../screens/Trainer';
import { WiringSteps } from '../screens/WiringSteps';
import { useTheme } from '../theme';
import type { StackRoutes } from './routes';
import { ScreenGuard } from './ScreenGuard';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** From iOS 26 a swipe anywhere goes back, which a drag on a figure must not do. */
const NO_SWIPE_BACK = { gestureEnabled: false };

const bySession = ({ params }: { params: { sessionId: string } }) => params.sessionId;

/** Up for a moment whenever a screen comes into view, on the way back too. */
const ArrivalShield = () => useIsFocused() && <TapShield />;

const screenLayout = ({ route, children }: { route: { name: string }; children: ReactNode }) => (
  <ScreenGuard>
    {children}
    {route.name !== 'Tabs' && <ArrivalShield />}
  </ScreenGuard>
);

/** With `getComponent`, a screen's modules are not run until it is first opened. */
export function RootStack() {
  const background = useTheme().colours.surface.page;
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  const animation = useReducedMotion() ? 'none' : 'fade';
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false, animation, animationDuration: 150 }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="ExamStart" getComponent={() => ExamStart} />
        <Stack.Screen name="Result" getComponent={() => Result} getId={bySession} />
        <Stack.Screen name="Summary" getComponent={() => Summary} getId={bySession} />
        <Stack.Screen name="PastResults" getComponent={() => PastResults} />
        <Stack.Screen name="QuestionDetail" getComponent={() => QuestionDetail} />
        <Stack.Screen name="PlanNotes" getComponent={() => PlanNotes} />
        <Stack.Screen name="Settings" getComponent={() => Settings} />
        <Stack.Screen name="Licences" getComponent={() => Licences} />
        <Stack.Screen name="Learn" getComponent={() => Learn} />
        <Stack.Screen name="Note" getComponent={() => Note} />
        <Stack.Screen name="PictureBook" getComponent={() => PictureBook} />
        <Stack.Screen name="BookEntry" getComponent={() => BookEntry} />
        <Stack.Screen name="Search" getComponent={() => Search} />
        <Stack.Screen name="Trainer" getComponent={() => Trainer} />
        <Stack.Screen name="WiringSteps" getComponent={() => WiringSteps} />
        <Stack.Screen name="ChooseStudy" getComponent={() => ChooseStudy} />
        <Stack.Screen name="ExamDate" getComponent={() => ExamDate} />
        <Stack.Group screenOptions={NO_SWIPE_BACK}>
          <Stack.Screen name="Question" getComponent={() => Question} getId={bySession} />
          <Stack.Screen name="Sitting" getComponent={() => Sitting} getId={bySession} />
          <Stack.Screen name="Figure" getComponent={() => Figure} />
          <Stack.Screen name="Plan" getComponent={() => Plan} />
          <Stack.Screen name="DrawWiring" getComponent={() => DrawWiring} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
