import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {toastDismissed} from '../../store/slices/feedbackSlice';
import {spacing} from '../../styles/theme';
import AppText from './AppText';
import IconButton from './IconButton';

// The first screen of a stack gets a large title, and later ones a back button.
export default function ScreenHeader({title, children}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {key} = useRoute();
  const isFirstScreen = useNavigationState(({routes}) => routes[0].key === key);

  // A toast from the previous screen would cover this header.
  useEffect(() => {
    dispatch(toastDismissed());
  }, [dispatch]);

  return (
    <View style={styles.header}>
      {!isFirstScreen && (
        <IconButton
          icon="back"
          label="Back"
          color="textPrimary"
          onPress={() => navigation.goBack()}
          style={styles.backButton}
        />
      )}
      <View style={styles.title}>
        {title && (
          <AppText
            role="heading"
            variant={isFirstScreen ? 'title' : 'header'}
            numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    minHeight: 56,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tight,
  },
  backButton: {marginLeft: -spacing.gap},
  title: {flex: 1},
});
