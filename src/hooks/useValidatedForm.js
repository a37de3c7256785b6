import {valibotResolver} from '@hookform/resolvers/valibot';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';

// onSave receives the schema's output, at most once however often Save is tapped.
export const useValidatedForm = ({schema, defaultValues, onSave}) => {
  const {control, formState, handleSubmit, setValue, trigger, watch} = useForm({
    defaultValues,
    resolver: valibotResolver(schema),
  });
  const isFinishedRef = useRef(false);

  const finishForm = action => {
    if (!isFinishedRef.current) {
      isFinishedRef.current = true;
      action();
    }
  };

  // One field can decide whether another is valid, so all are checked again.
  const setField = (name, value) => {
    setValue(name, value, {shouldDirty: true});
    if (formState.isSubmitted) {
      trigger();
    }
  };

  return {
    control,
    hasErrors: Object.keys(formState.errors).length > 0,
    isDirty: formState.isDirty,
    isFinished: () => isFinishedRef.current,
    finishForm,
    submitForm: handleSubmit(values => finishForm(() => onSave(values))),
    setField,
    watchField: watch,
  };
};
