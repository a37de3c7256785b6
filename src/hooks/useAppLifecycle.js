import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useDispatch} from 'react-redux';
import {
  launchApp,
  resumeApp,
  saveState,
  syncClock,
} from '../store/thunks/lifecycleThunks';
import {MINUTE_MS} from '../utils/localDate';

export const useAppLifecycle = () => {
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(launchApp());
    const timer = setInterval(() => dispatch(syncClock()), MINUTE_MS);
    const subscription = AppState.addEventListener('change', appState => {
      dispatch(appState === 'active' ? resumeApp() : saveState());
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [dispatch]);
};
