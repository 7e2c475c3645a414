import { type ComponentProps, type ReactElement, useState } from 'react';
import { RoundButton } from '@/ui/RoundButton';
import { TextField } from '@/ui/TextField';

type PasswordFieldProps = ComponentProps<typeof TextField> & { isNew: boolean };

export function PasswordField({ isNew, ...props }: PasswordFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      passwordRules="minlength: 8; maxlength: 128;"
      trailing={
        <RoundButton
          variant="plain"
          icon={isVisible ? 'eyeOff' : 'eye'}
          iconColor="labelSecondary"
          label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
