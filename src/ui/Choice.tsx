import { noop } from 'es-toolkit';
import { createContext, type ReactElement, use } from 'react';
import { Touchable, type TouchableProps } from './Touchable';

/** Plays the haptic effect of a changed selection. The shell provides it, since `ui` cannot import `services`. */
export const SelectionFeedbackContext = createContext(noop);

interface ChoiceProps extends TouchableProps {
  isSelected: boolean;
  onPress: () => void;
}

/** A radio button of any look. It plays a haptic effect when it becomes the selection. */
export function Choice({ isSelected, onPress, ...props }: ChoiceProps): ReactElement {
  const playFeedback = use(SelectionFeedbackContext);

  function handlePress(): void {
    if (!isSelected) playFeedback();
    onPress();
  }

  return <Touchable role="radio" aria-checked={isSelected} onPress={handlePress} {...props} />;
}
