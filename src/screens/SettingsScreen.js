import {useDispatch, useSelector} from 'react-redux';
import {version} from '../../package.json';
import AppText from '../components/common/AppText';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import ScrollContent from '../components/common/ScrollContent';
import SectionHeader from '../components/common/SectionHeader';
import SwitchRow from '../components/common/SwitchRow';
import ChoiceChips from '../components/forms/ChoiceChips';
import DataSettings from '../components/settings/DataSettings';
import ReminderSettings from '../components/settings/ReminderSettings';
import {describePausePeriod} from '../domain/pausePeriods';
import {WEIGHT_UNITS} from '../domain/weight';
import {
  selectPausePeriods,
  selectSettings,
  selectToday,
} from '../store/selectors';
import {householdActions} from '../store/slices/householdSlice';

const UNIT_OPTIONS = WEIGHT_UNITS.map(unit => ({value: unit, label: unit}));

export default function SettingsScreen({navigation}) {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const today = useSelector(selectToday);
  const nextPausePeriod = useSelector(selectPausePeriods).find(
    period => period.endDate > today,
  );
  const updateSettings = changes =>
    dispatch(householdActions.settingsUpdated(changes));

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollContent>
        <SectionHeader title="Reminders" />
        <ReminderSettings settings={settings} onChange={updateSettings} />
        <ListCard>
          <ListRow
            icon="away"
            title="Away"
            subtitle={
              nextPausePeriod
                ? describePausePeriod(nextPausePeriod, today)
                : 'Pause reminders and keep your streak'
            }
            hasChevron
            onPress={() => navigation.navigate('Away')}
          />
        </ListCard>

        <SectionHeader title="Preferences" />
        <ListCard>
          <ListRow
            icon="weight"
            title="Weight unit"
            trailing={
              <ChoiceChips
                label="Weight unit"
                options={UNIT_OPTIONS}
                value={settings.weightUnit}
                onChange={weightUnit => updateSettings({weightUnit})}
              />
            }
          />
          <SwitchRow
            icon="shield"
            title="Anonymous usage sharing"
            subtitle="Kept here for 7 days, never sent"
            isOn={settings.analyticsOptIn}
            onChange={analyticsOptIn => updateSettings({analyticsOptIn})}
          />
        </ListCard>

        <SectionHeader title="Your data" />
        <DataSettings />
        <AppText variant="secondary" color="textSecondary" align="center">
          Sandglow {version}
          {'\n'}Everything stays on this phone
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
