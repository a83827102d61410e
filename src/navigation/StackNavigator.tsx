import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {useTheme} from '../contexts/ThemeContext';
import {usePlaces} from '../hooks/usePlace';
import {AboutScreen} from '../screens/AboutScreen';
import {ActivitiesScreen} from '../screens/ActivitiesScreen';
import {ActivityScreen} from '../screens/ActivityScreen';
import {AnswerScreen} from '../screens/AnswerScreen';
import {AppsScreen} from '../screens/AppsScreen';
import {BookScreen} from '../screens/BookScreen';
import {BooksScreen} from '../screens/BooksScreen';
import {DayScreen} from '../screens/DayScreen';
import {GlossaryScreen} from '../screens/GlossaryScreen';
import {InfographicsScreen} from '../screens/InfographicsScreen';
import {IslamicYearScreen} from '../screens/IslamicYearScreen';
import {MosqueScreen} from '../screens/MosqueScreen';
import {MosquesScreen} from '../screens/MosquesScreen';
import {QiblaScreen} from '../screens/QiblaScreen';
import {QuestionsScreen} from '../screens/QuestionsScreen';
import {RadioScreen} from '../screens/RadioScreen';
import {ReaderScreen} from '../screens/ReaderScreen';
import {RemindersScreen} from '../screens/RemindersScreen';
import {SearchScreen} from '../screens/SearchScreen';
import {SupplicationScreen} from '../screens/SupplicationScreen';
import {SupplicationsScreen} from '../screens/SupplicationsScreen';
import {SurahScreen} from '../screens/SurahScreen';
import {SurahsScreen} from '../screens/SurahsScreen';
import {TasbihScreen} from '../screens/TasbihScreen';
import {TermScreen} from '../screens/TermScreen';
import {TownPickerScreen} from '../screens/TownPickerScreen';
import {WelcomeScreen} from '../screens/WelcomeScreen';
import {ZonePickerScreen} from '../screens/ZonePickerScreen';
import {ZoomScreen} from '../screens/ZoomScreen';
import type {StackRoutes} from '../types/navigation';
import {guardScreen} from './guardScreen';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** With Metro's inline requires, `getComponent` loads a screen on its first visit. */
export function StackNavigator(): ReactNode {
  const {reducesMotion} = useTheme();
  const hasPlace = usePlaces().length > 0;
  return (
    <Stack.Navigator
      screenLayout={guardScreen}
      screenOptions={{
        headerShown: false,
        // Otherwise, on iOS, dragging a slider to the right goes back.
        fullScreenGestureEnabled: false,
        animation: reducesMotion ? 'none' : 'default',
      }}>
      {hasPlace ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="ZonePicker"
            getComponent={() => ZonePickerScreen}
          />
          <Stack.Screen name="Day" getComponent={() => DayScreen} />
          <Stack.Screen
            name="IslamicYear"
            getComponent={() => IslamicYearScreen}
          />
          <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
          <Stack.Screen name="Qibla" getComponent={() => QiblaScreen} />
          <Stack.Screen name="Mosques" getComponent={() => MosquesScreen} />
          <Stack.Screen name="Mosque" getComponent={() => MosqueScreen} />
          <Stack.Screen
            name="TownPicker"
            getComponent={() => TownPickerScreen}
          />
          <Stack.Screen name="Tasbih" getComponent={() => TasbihScreen} />
          <Stack.Screen name="Search" getComponent={() => SearchScreen} />
          <Stack.Screen name="Books" getComponent={() => BooksScreen} />
          <Stack.Screen name="Book" getComponent={() => BookScreen} />
          <Stack.Screen name="Reader" getComponent={() => ReaderScreen} />
          <Stack.Screen name="Questions" getComponent={() => QuestionsScreen} />
          <Stack.Screen name="Answer" getComponent={() => AnswerScreen} />
          <Stack.Screen name="Glossary" getComponent={() => GlossaryScreen} />
          <Stack.Screen name="Term" getComponent={() => TermScreen} />
          <Stack.Screen
            name="Supplications"
            getComponent={() => SupplicationsScreen}
          />
          <Stack.Screen
            name="Supplication"
            getComponent={() => SupplicationScreen}
          />
          <Stack.Screen
            name="Infographics"
            getComponent={() => InfographicsScreen}
          />
          <Stack.Screen name="Zoom" getComponent={() => ZoomScreen} />
          <Stack.Screen
            name="Activities"
            getComponent={() => ActivitiesScreen}
          />
          <Stack.Screen name="Activity" getComponent={() => ActivityScreen} />
          <Stack.Screen name="Apps" getComponent={() => AppsScreen} />
          <Stack.Screen name="Surahs" getComponent={() => SurahsScreen} />
          <Stack.Screen name="Surah" getComponent={() => SurahScreen} />
          <Stack.Screen name="Radio" getComponent={() => RadioScreen} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
    </Stack.Navigator>
  );
}
