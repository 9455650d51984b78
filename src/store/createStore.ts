import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineSlices,
  configureStore,
  createAction,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import { accountSlice, setUserId } from './slices/accountSlice';
import { alertsSlice } from './slices/alertsSlice';
import { deviceSlice } from './slices/deviceSlice';
import { messagesSlice } from './slices/messagesSlice';
import { outboxSlice } from './slices/outboxSlice';
import { pairingSlice } from './slices/pairingSlice';
import { watchesSlice } from './slices/watchesSlice';

/** A change to the shape of a persisted slice needs a higher version and a tested migration. */
const OFFLINE_COPY_VERSION = 1;

const reduceSlices = combineSlices(
  accountSlice,
  alertsSlice,
  deviceSlice,
  messagesSlice,
  outboxSlice,
  pairingSlice,
  watchesSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;
export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>;

/** Resets the offline copy except for the outbox, whose messages exist nowhere else. */
export const discardServerData = createAction('store/discardServerData');

function reduceState(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (
    state &&
    setUserId.match(action) &&
    action.payload !== state.account.userId
  ) {
    return reduceSlices({ device: state.device }, action);
  }
  if (state && discardServerData.match(action)) {
    return reduceSlices(
      { device: state.device, outbox: state.outbox },
      setUserId(state.account.userId),
    );
  }
  return reduceSlices(state, action);
}

export function createStore(): {
  store: EnhancedStore<RootState>;
  persistor: Persistor;
} {
  const store = configureStore({
    reducer: persistReducer(
      // The default timeout would overwrite the stored copy after a slow read.
      {
        key: 'pipit',
        version: OFFLINE_COPY_VERSION,
        storage: AsyncStorage,
        blacklist: ['device'],
        timeout: 0,
      },
      reduceState,
    ),
    // redux-persist's actions hold functions, and Immer already freezes the state.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
    devTools: false,
  });
  return { store, persistor: persistStore(store) };
}
