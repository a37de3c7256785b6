import Button from '../common/Button';
import Dialog from './Dialog';

export default function MessageDialog({title, message, onClose}) {
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={onClose}
      actions={<Button label="OK" onPress={onClose} />}
    />
  );
}
