import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import SummaryList from '../components/cats/SummaryList';
import SummaryRangePicker from '../components/cats/SummaryRangePicker';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import TextButton from '../components/common/TextButton';
import {TRANSFER_STATUS} from '../domain/backup/transferStatus';
import {
  buildVetSummary,
  formatVetSummary,
  listRangePresets,
} from '../domain/vetSummary';
import {useRouteRecord} from '../hooks/useRouteRecord';
import {
  selectCatById,
  selectHousehold,
  selectToday,
  selectWeightFormat,
} from '../store/selectors';
import {toastShown} from '../store/slices/feedbackSlice';
import {shareText} from '../store/thunks/exportThunks';

export default function VetSummaryScreen({route}) {
  const {catId} = route.params;
  const dispatch = useDispatch();
  const cat = useRouteRecord(selectCatById, catId);
  const household = useSelector(selectHousehold);
  const today = useSelector(selectToday);
  const weightFormat = useSelector(selectWeightFormat);
  const presets = listRangePresets(household.vetVisits, catId, today);
  const [range, setRange] = useState({
    firstDate: presets[0].value,
    lastDate: today,
  });
  if (!cat) {
    return <Screen />;
  }
  const summary = buildVetSummary(household, cat, {range, today, weightFormat});

  const handleSharePress = async () => {
    const {status, message} = await dispatch(
      shareText({title: summary.title, text: formatVetSummary(summary)}),
    );
    if (status === TRANSFER_STATUS.failed) {
      dispatch(toastShown({message, icon: 'info'}));
    }
  };

  return (
    <Screen>
      <ScreenHeader title="Vet summary">
        <TextButton label="Share" onPress={handleSharePress} />
      </ScreenHeader>
      <SummaryList
        sections={summary.sections}
        header={
          <SummaryRangePicker
            presets={presets}
            range={range}
            onChange={setRange}
          />
        }
      />
    </Screen>
  );
}
