import { useFormik } from 'formik';
import { type ReactElement, useRef } from 'react';
import { object } from 'yup';
import { spotNameSchema } from '@/spots/spot';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

const validationSchema = object({ name: spotNameSchema });

interface SpotNameSheetProps {
  title: string;
  initialName: string;
  /** Returns the message to show beside the field if the name could not be saved. */
  onSubmit: (name: string) => string | void;
  onClose: () => void;
}

export function SpotNameSheet({ title, initialName, onSubmit, onClose }: SpotNameSheetProps): ReactElement {
  const isSavedRef = useRef(false);
  const form = useFormik({
    initialValues: { name: initialName },
    validationSchema,
    onSubmit: ({ name }, { setFieldError, setSubmitting }) => {
      // Validation is asynchronous, so two taps can both get here before the button is disabled.
      if (isSavedRef.current) return;
      const message = onSubmit(name.trim());
      isSavedRef.current = !message;
      if (!message) return;
      setFieldError('name', message);
      setSubmitting(false);
    },
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        label="Spot name"
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={form.values.name}
        error={form.errors.name}
        onChangeText={form.handleChange('name')}
        onSubmitEditing={() => form.handleSubmit()}
      />
      <Button label="Save" disabled={form.isSubmitting} onPress={() => form.handleSubmit()} />
    </Sheet>
  );
}
