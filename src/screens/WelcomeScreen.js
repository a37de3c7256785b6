import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import Screen from '../components/common/Screen';
import ScrollContent from '../components/common/ScrollContent';
import TextField from '../components/forms/TextField';
import TimeField from '../components/forms/TimeField';
import HouseholdRing from '../components/ring/HouseholdRing';
import {useDataTransfer} from '../components/settings/useDataTransfer';
import {DEFAULT_BOX_FIELDS} from '../domain/boxes';
import {EMPTY_HOUSEHOLD} from '../domain/household';
import {welcomeFormSchema} from '../domain/validation/formSchemas';
import {useIsShortScreen} from '../hooks/useIsShortScreen';
import {useValidatedForm} from '../hooks/useValidatedForm';
import {completeOnboarding} from '../store/thunks/onboardingThunks';
import {layout} from '../styles/layout';
import {spacing} from '../styles/theme';

const DEFAULT_VALUES = {
  boxName: DEFAULT_BOX_FIELDS.name,
  reminderTime: EMPTY_HOUSEHOLD.settings.reminderTime,
};

export default function WelcomeScreen() {
  const dispatch = useDispatch();
  const {startRestore} = useDataTransfer();
  const isShortScreen = useIsShortScreen();
  const form = useValidatedForm({
    schema: welcomeFormSchema,
    defaultValues: DEFAULT_VALUES,
    onSave: values => dispatch(completeOnboarding(values)),
  });

  return (
    <Screen isFullScreen>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <ScrollContent contentStyle={styles.content}>
          <View style={styles.intro}>
            <HouseholdRing fill={1} size={isShortScreen ? 112 : 208} />
            <AppText
              role="heading"
              variant={isShortScreen ? 'title' : 'display'}
              align="center"
              style={styles.title}>
              Welcome to Sandglow
            </AppText>
            <AppText color="textSecondary" align="center">
              Scoop, tap once, and the ring turns gold.{'\n'}
              Everything stays on this phone.
            </AppText>
          </View>
          <Card style={styles.form}>
            <TextField
              form={form}
              name="boxName"
              label="Name your first box"
              returnKeyType="done"
              selectTextOnFocus
            />
            <TimeField form={form} name="reminderTime" label="Scoop reminder" />
            <Button
              label="Start"
              onPress={form.submitForm}
              style={styles.start}
            />
            <View style={styles.alternatives}>
              <Button
                label="Skip"
                mode="text"
                onPress={() => dispatch(completeOnboarding(DEFAULT_VALUES))}
              />
              <Button
                label="Restore a backup"
                mode="text"
                onPress={startRestore}
              />
            </View>
          </Card>
        </ScrollContent>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.gutter},
  intro: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.small,
    paddingTop: spacing.gutter,
  },
  title: {marginTop: spacing.gutter},
  form: {gap: spacing.gap, paddingBottom: spacing.tight},
  start: {marginTop: spacing.tight},
  alternatives: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginTop: -spacing.small,
  },
});
