import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useOverlay} from '../../hooks/useOverlay';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import Button from '../common/Button';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import ScrollContent from '../common/ScrollContent';
import DiscardDialog from '../overlays/DiscardDialog';

export default function FormScreen({title, form, children}) {
  const navigation = useNavigation();
  const showOverlay = useOverlay();

  usePreventRemove(form.isDirty, ({data}) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (form.isFinished()) {
      leaveScreen();
    } else {
      showOverlay(DiscardDialog, {onConfirm: leaveScreen});
    }
  });

  return (
    <Screen isFullScreen>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <ScreenHeader title={title} />
        <ScrollContent contentStyle={styles.content}>{children}</ScrollContent>
        <Button label="Save" onPress={form.submitForm} style={styles.save} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.gutter, paddingBottom: spacing.gutter},
  save: {margin: spacing.gutter, marginTop: spacing.small},
});
