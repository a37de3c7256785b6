import {useMemo} from 'react';
import {View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {selectHasSaveFailed} from '../../store/selectors';
import {layout} from '../../styles/layout';
import SaveFailureBanner from './SaveFailureBanner';

// Shows the failed-save banner below children. The banner then takes over the
// bottom inset.
export default function SaveStatusLayout({children}) {
  const hasSaveFailed = useSelector(selectHasSaveFailed);
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (hasSaveFailed ? {...insets, bottom: 0} : insets),
    [hasSaveFailed, insets],
  );
  return (
    <>
      <SafeAreaInsetsContext.Provider value={contentInsets}>
        <View style={layout.fill}>{children}</View>
      </SafeAreaInsetsContext.Provider>
      {hasSaveFailed && <SaveFailureBanner />}
    </>
  );
}
