import clsx from 'clsx';
import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { useHasInvalidField } from './hooks/useFieldValidity';

interface Props {
  label: string;
  variant?: 'primary' | 'secondary' | 'destructive';
  disabled?: boolean;
  /** Disables the button while a field of its `FormScope` shows an error. */
  submitsForm?: boolean;
  onPress(): void;
}

const VARIANT_CLASSES = {
  primary: 'grow-[2] border-content bg-content',
  secondary: 'grow border-line-strong bg-card',
  destructive: 'grow-[2] border-danger bg-danger',
};

/** Fills its share of a `ButtonRow`. */
export function Button({
  label,
  variant = 'primary',
  disabled,
  submitsForm,
  onPress,
}: Props) {
  const hasInvalidField = useHasInvalidField();
  const isDisabled = disabled || (submitsForm && hasInvalidField);
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-13 max-w-full items-center justify-center rounded-md border px-4 py-2 active:opacity-75',
        VARIANT_CLASSES[variant],
        isDisabled && 'opacity-40',
      )}
    >
      <AppText
        variant="action"
        tone={variant === 'secondary' ? 'default' : 'inverse'}
        className="max-w-full text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
