import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BookmarksScreen } from '../../screens/Gita/BookmarksScreen';
import { ChapterScreen } from '../../screens/Gita/ChapterScreen';
import { GitaScreen } from '../../screens/Gita/GitaScreen';
import { GitaSearchScreen } from '../../screens/Gita/GitaSearchScreen';
import { TopicScreen } from '../../screens/Gita/TopicScreen';
import { TopicsScreen } from '../../screens/Gita/TopicsScreen';

export type GitaStackParams = {
  Gita: undefined;
  Chapter: { chapterNumber: number };
  Bookmarks: undefined;
  Topics: undefined;
  Topic: { topicId: string };
  GitaSearch: undefined;
};

const Stack = createNativeStackNavigator<GitaStackParams>();

export function GitaStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Gita" component={GitaScreen} />
      <Stack.Screen name="Chapter" component={ChapterScreen} />
      <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
      <Stack.Screen name="Topics" component={TopicsScreen} />
      <Stack.Screen name="Topic" component={TopicScreen} />
      <Stack.Screen name="GitaSearch" component={GitaSearchScreen} />
    </Stack.Navigator>
  );
}
