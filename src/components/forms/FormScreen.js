import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useOverlay} from '../../hooks/useOverlay';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import ScrollContent from '../common/ScrollContent';
import DiscardDialog from '../overlays/DiscardDialog';
import FormActions from './FormActions';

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
        <FormActions form={form} style={styles.actions} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.gutter, paddingBottom: spacing.gutter},
  actions: {margin: spacing.gutter, marginTop: spacing.small},
});
