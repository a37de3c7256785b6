import {useDispatch, useSelector} from 'react-redux';
import FormScreen from '../components/forms/FormScreen';
import MultiSelectField from '../components/forms/MultiSelectField';
import PhotoField from '../components/forms/PhotoField';
import StepperField from '../components/forms/StepperField';
import TextField from '../components/forms/TextField';
import {listLinkedCatIds} from '../domain/boxCats';
import {DEFAULT_BOX_FIELDS} from '../domain/boxes';
import {
  FULL_CHANGE_INTERVAL_RANGE,
  SCOOP_INTERVAL_RANGE,
} from '../domain/validation/fieldSchemas';
import {boxFormSchema} from '../domain/validation/formSchemas';
import {useValidatedForm} from '../hooks/useValidatedForm';
import {selectHousehold} from '../store/selectors';
import {saveBox} from '../store/thunks/boxThunks';
import {findById} from '../utils/collections';

export default function BoxEditScreen({navigation, route}) {
  const boxId = route.params?.boxId;
  const dispatch = useDispatch();
  const {boxes, boxCats, cats} = useSelector(selectHousehold);
  const box = findById(boxes, boxId) ?? {...DEFAULT_BOX_FIELDS, name: ''};

  const form = useValidatedForm({
    schema: boxFormSchema,
    defaultValues: {
      name: box.name,
      photoUri: box.photoUri,
      scoopIntervalHours: String(box.scoopIntervalHours),
      fullChangeIntervalDays: String(box.fullChangeIntervalDays),
      catIds: listLinkedCatIds(boxCats, boxId),
    },
    onSave: fields => {
      dispatch(saveBox({id: boxId, ...fields}));
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={boxId ? 'Edit box' : 'New box'} form={form}>
      <PhotoField form={form} placeholderIcon="tray" />
      <TextField
        form={form}
        name="name"
        label="Name"
        placeholder="Where is it?"
        returnKeyType="done"
      />
      <StepperField
        form={form}
        name="scoopIntervalHours"
        label="Scoop every"
        unit="hours"
        range={SCOOP_INTERVAL_RANGE}
        hint="The ring fades from gold to amber over this time."
      />
      <StepperField
        form={form}
        name="fullChangeIntervalDays"
        label="Full change every"
        unit="days"
        range={FULL_CHANGE_INTERVAL_RANGE}
        hint="You get one gentle prompt on the day."
      />
      <MultiSelectField
        form={form}
        name="catIds"
        label="Cats who use it"
        records={cats}
      />
    </FormScreen>
  );
}
