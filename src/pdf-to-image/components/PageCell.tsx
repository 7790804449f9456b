import clsx from 'clsx';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { AppText, CheckMark } from '@/components';
import { Thumbnail } from '@/imaging';
import { createPdfPageRequest } from '@/pdf';

interface Props {
  pdfUri: string;
  page: number;
  isSelected: boolean;
  onToggle(page: number): void;
}

export const PageCell = memo(function PageCell({
  pdfUri,
  page,
  isSelected,
  onToggle,
}: Props) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`Page ${page}`}
      onPress={() => onToggle(page)}
      className="w-1/3 p-1 active:opacity-60"
    >
      <View
        className={clsx(
          'gap-1 rounded-sm border p-1.5',
          isSelected ? 'border-accent bg-accent-tint' : 'border-line bg-inset',
        )}
      >
        <View className="aspect-[3/4]">
          <Thumbnail
            request={createPdfPageRequest(pdfUri, page)}
            size="medium"
          />
        </View>
        <View className="flex-row items-center justify-center gap-1">
          <CheckMark isChecked={isSelected} />
          <AppText variant="smallEmphasis">{page}</AppText>
        </View>
      </View>
    </Pressable>
  );
});
