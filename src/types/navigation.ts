import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {IsoDate} from '../model/calendar';
import type {Book} from '../model/content';
import type {Position} from '../model/geo';
import type {NearbyMosque} from '../model/mosque';
import type {Place} from '../model/place';

export type TabRoutes = {
  Home: undefined;
  PrayerTimes: undefined;
  Bookmarks: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Welcome: undefined;
  /** With `from`, it picks the successor to a zone that ends. */
  ZonePicker: {from: IsoDate} | undefined;
  Day: {date: IsoDate};
  IslamicYear: undefined;
  Reminders: undefined;
  Qibla: undefined;
  Mosques: {around?: Place} | undefined;
  Mosque: {mosque: NearbyMosque; number: number; origin: Position};
  TownPicker: undefined;
  Tasbih: undefined;
  Search: undefined;
  Books: undefined;
  Book: {id: string};
  Reader: {book: Book};
  Questions: undefined;
  Answer: {id: string};
  Glossary: undefined;
  Term: {id: string};
  Supplications: undefined;
  Supplication: {id: string};
  Infographics: undefined;
  Zoom: {uri: string; title: string; description?: string};
  Activities: undefined;
  Activity: {id: string};
  Apps: undefined;
  Surahs: undefined;
  Surah: {number: number; verse?: number};
  Radio: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
