import clsx from 'clsx';
import { TextInput, View, type TextInputProps } from 'react-native';

import { colorTokens } from '@/design-system';

import { AppText } from './AppText';
import { useAnnouncement } from './hooks/useAnnouncement';
import { useFieldValidity } from './hooks/useFieldValidity';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
}

export function TextField({ label, hint, error = null, ...inputProps }: Props) {
  useFieldValidity(error === null);
  useAnnouncement(error);
  return (
    <View className="gap-1">
      <AppText variant="smallEmphasis" tone="soft" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colorTokens.content.faint}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={clsx(
          'w-full rounded-sm border bg-page px-3 py-2 font-sans text-input text-content',
          inputProps.multiline ? 'h-36' : 'min-h-11',
          error === null ? 'border-line-strong' : 'border-danger',
        )}
        {...inputProps}
      />
      {error !== null && (
        <AppText role="alert" variant="small" tone="danger">
          {error}
        </AppText>
      )}
      {error === null && hint !== undefined && (
        <AppText variant="small" tone="faint">
          {hint}
        </AppText>
      )}
    </View>
  );
}
