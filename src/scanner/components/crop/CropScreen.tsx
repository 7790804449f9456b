import { View } from 'react-native';

import {
  Button,
  Chip,
  ChipRow,
  IconButton,
  ScreenLayout,
  ScrollContent,
  Section,
  useBackPress,
} from '@/components';
import { rotateClockwise } from '@/imaging/domain/rotation';

import { CropEditor } from './CropEditor';
import { FilterCards } from './FilterCards';
import { FULL_CORNERS } from '../../domain/cropGeometry';
import type { PageEdits } from '../../domain/draftPages';
import { useScanDraft } from '../../hooks/scanContexts';

interface Props {
  pageId: string;
  onBack(): void;
  onRetake(): void;
  onAddPage(): void;
  onFinish(): void;
}

export function CropScreen({
  pageId,
  onBack,
  onRetake,
  onAddPage,
  onFinish,
}: Props) {
  const { pages, dispatch } = useScanDraft();
  // A handle at the left edge would otherwise start the iOS back swipe.
  useBackPress(onBack);
  const page = pages.find(({ id }) => id === pageId);
  if (!page) return null;
  const editPage = (edits: PageEdits) =>
    dispatch({ type: 'edited', pageId, edits });

  return (
    <ScreenLayout
      title="Crop page"
      subtitle={`Page ${pages.indexOf(page) + 1} · drag the corners`}
      onBack={onBack}
      headerActions={
        <IconButton
          icon="refresh-outline"
          label="Rotate"
          onPress={() => editPage({ rotation: rotateClockwise(page.rotation) })}
        />
      }
      footer={
        <>
          <Button label="Add page" variant="secondary" onPress={onAddPage} />
          <Button label="Finish" onPress={onFinish} />
        </>
      }
    >
      <ScrollContent>
        <View className="min-h-72 flex-1 gap-1">
          <CropEditor
            page={page}
            onChangeCorners={(corners) => editPage({ corners })}
          />
          <ChipRow>
            <Chip label="Retake" icon="camera-outline" onPress={onRetake} />
            <Chip
              label="Full picture"
              icon="expand-outline"
              onPress={() => editPage({ corners: FULL_CORNERS })}
            />
          </ChipRow>
        </View>
        <Section title="Filter">
          <FilterCards
            page={page}
            onChange={(filter) => editPage({ filter })}
          />
        </Section>
      </ScrollContent>
    </ScreenLayout>
  );
}
