import {useEffect, useRef} from 'react';
import {BackHandler} from 'react-native';

// Subscribes once, because Android calls the latest subscriber first and that
// must stay the topmost overlay.
export const useBackButton = onPress => {
  const onPressRef = useRef(onPress);
  useEffect(() => {
    onPressRef.current = onPress;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPressRef.current?.();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
};
