import {useDispatch, useSelector} from 'react-redux';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import DateField from '../components/forms/DateField';
import FormScreen from '../components/forms/FormScreen';
import MultiSelectField from '../components/forms/MultiSelectField';
import PhotoField from '../components/forms/PhotoField';
import TextField from '../components/forms/TextField';
import ConfirmDialog from '../components/overlays/ConfirmDialog';
import {listLinkedBoxIds} from '../domain/boxCats';
import {listActiveBoxes} from '../domain/boxes';
import {DEFAULT_CAT_FIELDS, listDefaultBoxIds} from '../domain/cats';
import {createCatFormSchema} from '../domain/validation/formSchemas';
import {useOverlay} from '../hooks/useOverlay';
import {useValidatedForm} from '../hooks/useValidatedForm';
import {selectHousehold, selectToday} from '../store/selectors';
import {deleteCat, saveCat} from '../store/thunks/catThunks';
import {findById} from '../utils/collections';

export default function CatEditScreen({navigation, route}) {
  const catId = route.params?.catId;
  const dispatch = useDispatch();
  const showOverlay = useOverlay();
  const today = useSelector(selectToday);
  const {boxes, boxCats, cats} = useSelector(selectHousehold);
  const cat = findById(cats, catId);

  const form = useValidatedForm({
    schema: createCatFormSchema(today),
    defaultValues: cat
      ? {...cat, boxIds: listLinkedBoxIds(boxCats, catId)}
      : {...DEFAULT_CAT_FIELDS, boxIds: listDefaultBoxIds(boxes)},
    onSave: fields => {
      dispatch(saveCat({id: catId, ...fields}));
      navigation.goBack();
    },
  });

  const handleDeletePress = () =>
    showOverlay(ConfirmDialog, {
      title: `Delete ${cat.name}?`,
      message:
        'Their photo, health notes and vet visits go too, and can’t be brought back. Your boxes keep their history.',
      confirmLabel: 'Delete',
      onConfirm: () =>
        form.finishForm(() => {
          dispatch(deleteCat(catId));
          navigation.goBack();
        }),
    });

  return (
    <FormScreen title={catId ? 'Edit cat' : 'New cat'} form={form}>
      <PhotoField form={form} placeholderIcon="cat" />
      <TextField
        form={form}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DateField
        form={form}
        name="birthDate"
        label="Birth date"
        maximumDate={today}
        isOptional
      />
      <TextField
        form={form}
        name="notes"
        label="Notes"
        placeholder="Food, medicines…"
        multiline
      />
      <MultiSelectField
        form={form}
        name="boxIds"
        label="Boxes they use"
        records={listActiveBoxes(boxes)}
      />
      {cat && (
        <ListCard>
          <ListRow
            icon="delete"
            iconColor="textSecondary"
            title="Delete"
            onPress={handleDeletePress}
          />
        </ListCard>
      )}
    </FormScreen>
  );
}
