import {
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { AskStackParams } from './stacks/AskStack';
import type { FestivalsStackParams } from './stacks/FestivalsStack';
import type { GitaStackParams } from './stacks/GitaStack';
import type { ListenStackParams } from './stacks/ListenStack';
import type { TodayStackParams } from './stacks/TodayStack';

export type TabParams = {
  TodayTab: NavigatorScreenParams<TodayStackParams> | undefined;
  FestivalsTab: NavigatorScreenParams<FestivalsStackParams> | undefined;
  AskTab: NavigatorScreenParams<AskStackParams> | undefined;
  ListenTab: NavigatorScreenParams<ListenStackParams> | undefined;
  GitaTab: NavigatorScreenParams<GitaStackParams> | undefined;
};

/** Screens that cover the tab bar. Any screen can navigate to them. Dates are `YYYY-MM-DD`. */
export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PanchangDay: { date: string };
  MonthCalendar: { date: string };
  Location: undefined;
  FestivalDetail: { festivalId: string; date: string };
  FestivalExport: undefined;
  /** With `reminderId` the form edits that reminder. */
  ReminderForm: {
    kind: 'custom' | 'yearlyTithi';
    date?: string;
    reminderId?: string;
  };
  /** Without `conversationId` it starts a new conversation, whose input holds `draft`. */
  Conversation: {
    conversationId?: string;
    draft?: string;
    childMode?: boolean;
  };
  Helplines: undefined;
  VerseDetail: { verseRef: string };
  Player: undefined;
  /** `trackId` starts playing after a purchase. */
  Paywall: { trackId?: string; isChildMode?: boolean } | undefined;
  /** Without `birthDetailsId` it adds a person. */
  BirthDetails: { birthDetailsId?: string } | undefined;
  /** Without `itemId` it adds an item. */
  RoutineItem: { itemId: string } | undefined;
  Japa: undefined;
  Legal: { document: 'privacy' | 'terms' };
  Debug: undefined;
};

/** Returns the navigator for the root's routes and for `StackParams`, the routes of the caller's own tab. */
export function useAppNavigation<
  StackParams = object,
>(): NativeStackNavigationProp<RootParams & StackParams> {
  return useNavigation<NativeStackNavigationProp<RootParams & StackParams>>();
}
