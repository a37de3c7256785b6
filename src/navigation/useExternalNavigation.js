import {useEffect} from 'react';
import {Linking} from 'react-native';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {
  selectBoxById,
  selectCatById,
  selectNavigationRequest,
} from '../store/selectors';
import {
  navigationCompleted,
  navigationRequested,
} from '../store/slices/navigationRequestSlice';

const WIDGET_URL = 'sandglow://home';

// A box or cat that has been deleted leads to Home.
const listDetailRoutes = (state, {boxId, catId}) => {
  if (selectBoxById(state, boxId)) {
    return [{name: 'BoxDetail', params: {boxId}}];
  }
  return selectCatById(state, catId)
    ? [{name: 'CatDetail', params: {catId}}]
    : [];
};

// Opens the screen that a tapped notification or widget asks for.
export const useExternalNavigation = rootNavigation => {
  const dispatch = useDispatch();
  const store = useStore();
  const request = useSelector(selectNavigationRequest);

  // A cold start opens Home anyway, so the initial URL is not read.
  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({url}) => {
      if (url.startsWith(WIDGET_URL)) {
        dispatch(navigationRequested({}));
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (request) {
      const detailRoutes = listDetailRoutes(store.getState(), request);
      rootNavigation.popTo('Tabs', {
        screen: 'HomeTab',
        params: {state: {routes: [{name: 'Home'}, ...detailRoutes]}},
      });
      dispatch(navigationCompleted());
    }
  }, [dispatch, request, rootNavigation, store]);
};
