import {valibotResolver} from '@hookform/resolvers/valibot';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';

// onSave receives the schema's output, at most once however often Save is tapped.
export const useValidatedForm = ({schema, defaultValues, onSave}) => {
  const {control, formState, handleSubmit, setValue, watch} = useForm({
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

  return {
    control,
    isDirty: formState.isDirty,
    isFinished: () => isFinishedRef.current,
    finishForm,
    submitForm: handleSubmit(values => finishForm(() => onSave(values))),
    setField: (name, value) =>
      setValue(name, value, {shouldDirty: true, shouldValidate: true}),
    watchField: watch,
  };
};
