import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';

// Selects the box or cat that a screen shows. Once it is deleted, from this tab
// or another, the result is undefined and the screen closes when it has focus.
export const useRouteRecord = (selectById, id) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const record = useSelector(state => selectById(state, id));

  useEffect(() => {
    if (isFocused && !record) {
      navigation.goBack();
    }
  }, [isFocused, navigation, record]);

  return record;
};
