import {useEffect, useEffectEvent, useState} from 'react';
import {BackHandler} from 'react-native';
import {useSelector} from 'react-redux';
import {selectNavigationRequest} from '../store/selectors';

// Calls onDismiss for Android's back button, and when a notification or a widget
// opens another screen.
export const useDismissRequest = onDismiss => {
  const requestDismissal = useEffectEvent(() => onDismiss?.());
  const navigationRequest = useSelector(selectNavigationRequest);
  const [initialRequest] = useState(navigationRequest);

  // Subscribes once, because Android calls the latest subscriber first and that
  // must stay the topmost overlay.
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        requestDismissal();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (navigationRequest && navigationRequest !== initialRequest) {
      requestDismissal();
    }
  }, [initialRequest, navigationRequest]);
};
