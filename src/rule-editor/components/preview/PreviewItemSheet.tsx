import { View } from 'react-native';

import { Button, ButtonRow, ChipRow, MoveChips, Sheet } from '@/components';
import { Thumbnail } from '@/imaging';
import type { NamedItem, PageFieldName } from '@/naming/types';

import type { FieldRecognizer, PreviewSource } from '../../types';
import { NameWithIssues } from '../NameWithIssues';
import { PageFieldEditor } from './PageFieldEditor';

interface Props {
  items: NamedItem<PreviewSource>[];
  index: number;
  fieldNames: PageFieldName[];
  onCorrect: FieldRecognizer<PreviewSource>['correctField'];
  onMove?(fromIndex: number, toIndex: number): void;
  onClose(): void;
}

export function PreviewItemSheet({
  items,
  index,
  fieldNames,
  onCorrect,
  onMove,
  onClose,
}: Props) {
  const item = items[index];
  const { pageFields } = item;
  return (
    <Sheet title={item.originalName} onClose={onClose}>
      <View className="h-80 overflow-hidden rounded-md bg-viewport">
        <Thumbnail request={item.image} size="large" />
      </View>
      <NameWithIssues item={item} />
      {pageFields &&
        fieldNames.map((fieldName) => (
          <PageFieldEditor
            key={fieldName}
            fieldName={fieldName}
            field={pageFields[fieldName]}
            onCorrect={(value) => onCorrect(item.id, fieldName, value)}
          />
        ))}
      {onMove && (
        <ChipRow>
          <MoveChips index={index} itemCount={items.length} onMove={onMove} />
        </ChipRow>
      )}
      <ButtonRow>
        <Button label="Done" submitsForm onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}
