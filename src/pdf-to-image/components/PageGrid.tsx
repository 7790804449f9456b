import { useMemo, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { GRID_UNIT, SCREEN_PADDING } from '@/design-system';
import { listPageNumbers } from '@/pdf/domain/pageRanges';

import { PageCell } from './PageCell';

// Each cell adds one grid unit of its own padding.
const CONTENT_STYLE = { padding: SCREEN_PADDING - GRID_UNIT };

interface Props {
  pdfUri: string;
  pageCount: number;
  selectedPages: number[];
  onToggle(page: number): void;
  /** Scrolls with the grid, above it. */
  children: ReactNode;
}

/** Virtualized, so only the pages near the viewport are rendered. */
export function PageGrid({
  pdfUri,
  pageCount,
  selectedPages,
  onToggle,
  children,
}: Props) {
  const pages = useMemo(() => listPageNumbers(pageCount), [pageCount]);
  const selection = useMemo(() => new Set(selectedPages), [selectedPages]);
  return (
    <FlatList
      key={pdfUri}
      data={pages}
      numColumns={3}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={3}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
      keyExtractor={(page) => String(page)}
      renderItem={({ item: page }) => (
        <PageCell
          pdfUri={pdfUri}
          page={page}
          isSelected={selection.has(page)}
          onToggle={onToggle}
        />
      )}
      ListHeaderComponent={<View className="gap-4 p-1 pb-1.5">{children}</View>}
    />
  );
}
