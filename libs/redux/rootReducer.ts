import { combineReducers, type Reducer } from '@reduxjs/toolkit';

import { udayaApi } from '../api/udayaApi';
import type { KeyValueStorage } from '../core/services';
import { persistSlice } from './persistence/persistSlice';
import { chatPersistence, chatSlice } from './reducers/chatSlice';
import {
  comingSoonPersistence,
  comingSoonSlice,
} from './reducers/comingSoonSlice';
import { gitaPersistence, gitaSlice } from './reducers/gitaSlice';
import {
  horoscopePersistence,
  horoscopeSlice,
} from './reducers/horoscopeSlice';
import { japaPersistence, japaSlice } from './reducers/japaSlice';
import { kundliPersistence, kundliSlice } from './reducers/kundliSlice';
import { libraryPersistence, librarySlice } from './reducers/librarySlice';
import { playerPersistence, playerSlice } from './reducers/playerSlice';
import { profilePersistence, profileSlice } from './reducers/profileSlice';
import { purgePersistence, purgeSlice } from './reducers/purgeSlice';
import {
  remindersPersistence,
  remindersSlice,
} from './reducers/remindersSlice';
import { routinePersistence, routineSlice } from './reducers/routineSlice';
import { settingsPersistence, settingsSlice } from './reducers/settingsSlice';
import {
  subscriptionPersistence,
  subscriptionSlice,
} from './reducers/subscriptionSlice';
import { storageStatusSlice } from './reducers/storageStatusSlice';

export interface RootState {
  chat: ReturnType<typeof chatSlice.reducer>;
  comingSoon: ReturnType<typeof comingSoonSlice.reducer>;
  gita: ReturnType<typeof gitaSlice.reducer>;
  horoscope: ReturnType<typeof horoscopeSlice.reducer>;
  japa: ReturnType<typeof japaSlice.reducer>;
  kundli: ReturnType<typeof kundliSlice.reducer>;
  library: ReturnType<typeof librarySlice.reducer>;
  player: ReturnType<typeof playerSlice.reducer>;
  profile: ReturnType<typeof profileSlice.reducer>;
  purge: ReturnType<typeof purgeSlice.reducer>;
  reminders: ReturnType<typeof remindersSlice.reducer>;
  routine: ReturnType<typeof routineSlice.reducer>;
  settings: ReturnType<typeof settingsSlice.reducer>;
  subscription: ReturnType<typeof subscriptionSlice.reducer>;
  storageStatus: ReturnType<typeof storageStatusSlice.reducer>;
  api: ReturnType<typeof udayaApi.reducer>;
}

export function createRootReducer(
  storage: KeyValueStorage,
): Reducer<RootState> {
  return combineReducers({
    chat: persistSlice(chatSlice, chatPersistence, storage),
    comingSoon: persistSlice(comingSoonSlice, comingSoonPersistence, storage),
    gita: persistSlice(gitaSlice, gitaPersistence, storage),
    horoscope: persistSlice(horoscopeSlice, horoscopePersistence, storage),
    japa: persistSlice(japaSlice, japaPersistence, storage),
    kundli: persistSlice(kundliSlice, kundliPersistence, storage),
    library: persistSlice(librarySlice, libraryPersistence, storage),
    player: persistSlice(playerSlice, playerPersistence, storage),
    profile: persistSlice(profileSlice, profilePersistence, storage),
    purge: persistSlice(purgeSlice, purgePersistence, storage),
    reminders: persistSlice(remindersSlice, remindersPersistence, storage),
    routine: persistSlice(routineSlice, routinePersistence, storage),
    settings: persistSlice(settingsSlice, settingsPersistence, storage),
    subscription: persistSlice(
      subscriptionSlice,
      subscriptionPersistence,
      storage,
    ),
    storageStatus: storageStatusSlice.reducer,
    api: udayaApi.reducer,
  });
}
