import { Platform, TextInput } from 'react-native';

import { AppText } from './AppText';

interface Props {
  text: string;
}

export function SelectableText({ text }: Props) {
  // On iOS, a selectable Text can only be copied whole.
  if (Platform.OS === 'ios') {
    return (
      <TextInput
        readOnly
        multiline
        scrollEnabled={false}
        value={text}
        testID="selectable-text"
        className="font-sans text-body text-content"
      />
    );
  }
  return (
    <AppText selectable testID="selectable-text">
      {text}
    </AppText>
  );
}
