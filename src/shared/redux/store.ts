import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { persistReducer, persistStore, type Persistor, type Storage } from 'redux-persist';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';

const rootReducer = combineSlices(preferencesSlice, sessionSlice, syncSlice);

export type RootState = ReturnType<typeof rootReducer>;

export function createStore(storage: Storage): { store: Store; persistor: Persistor } {
  const store = configureStore({
    // A timeout would replace slowly loading preferences with the defaults.
    reducer: persistReducer(
      { key: 'root', storage, whitelist: ['preferences'], timeout: 0 },
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });
  return { store, persistor: persistStore(store) };
}

export const useAppDispatch = useDispatch;
export const useAppSelector = useSelector.withTypes<RootState>();
