import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {createContext, useContext, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../../styles/layout';
import {colors, radii, spacing} from '../../styles/theme';
import AppText from '../common/AppText';
import HeaderIconButton from '../common/HeaderIconButton';
import Backdrop from './Backdrop';

// BottomSheet takes its handle and footer as component types. A context gives
// them their content without a new type, and so a remount, on each render.
const SlotsContext = createContext(null);

const Handle = () => useContext(SlotsContext).header;

const Footer = props => (
  <BottomSheetFooter {...props}>
    {useContext(SlotsContext).footer}
  </BottomSheetFooter>
);

const Background = ({style}) => <View style={[style, styles.background]} />;

// action stays above the keyboard while the content scrolls. onDismiss is a
// request to close, and onClose reports that the sheet was swiped away.
export default function Sheet({
  title,
  action,
  canSwipeAway = true,
  onClose,
  onDismiss = onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  const header = (
    <View style={styles.header}>
      <View style={styles.grabber} />
      <View style={styles.titleRow}>
        <AppText role="heading" variant="header" style={layout.fill}>
          {title}
        </AppText>
        <HeaderIconButton
          icon="close"
          label="Close"
          color="textSecondary"
          onPress={onDismiss}
        />
      </View>
    </View>
  );
  const footer = (
    <View
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      style={[
        styles.footer,
        {paddingBottom: Math.max(insets.bottom, spacing.gutter)},
      ]}>
      {action}
    </View>
  );

  return (
    <Backdrop label={title} onDismiss={onDismiss}>
      <SlotsContext value={{header, footer}}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={Background}
          handleComponent={Handle}
          footerComponent={Footer}
          enablePanDownToClose={canSwipeAway}
          keyboardBlurBehavior="restore"
          topInset={insets.top + spacing.small}
          onClose={onClose}>
          {/* The margin keeps a focused field above the footer, and the padding
              adds the footer to the height that the sheet measures. */}
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            style={{marginBottom: footerHeight}}>
            <View style={[styles.content, {paddingBottom: footerHeight}]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </SlotsContext>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  header: {paddingHorizontal: spacing.gutter, paddingTop: 10},
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.tight,
  },
  content: {gap: spacing.gap, paddingHorizontal: spacing.gutter},
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    backgroundColor: colors.background,
  },
});
