import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {isEraseConfirmed} from '../../domain/validation/formSchemas';
import {eraseAllData} from '../../store/thunks/eraseThunks';
import Field from '../forms/Field';
import Input from '../forms/Input';
import Dialog from '../overlays/Dialog';
import DialogActions from '../overlays/DialogActions';

const INPUT_LABEL = 'Type ERASE to confirm';

export default function EraseDialog({onClose}) {
  const dispatch = useDispatch();
  const [text, setText] = useState('');

  const handleConfirm = () => {
    onClose();
    dispatch(eraseAllData());
  };

  return (
    <Dialog
      title="Erase all data?"
      message="Every box, cat, photo and day of history leaves this phone for good. Backups you saved elsewhere stay."
      onDismiss={onClose}
      actions={
        <DialogActions
          confirmLabel="Erase"
          isConfirmDisabled={!isEraseConfirmed(text)}
          onCancel={onClose}
          onConfirm={handleConfirm}
        />
      }>
      <Field label={INPUT_LABEL}>
        <Input
          aria-label={INPUT_LABEL}
          autoCapitalize="characters"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
        />
      </Field>
    </Dialog>
  );
}
