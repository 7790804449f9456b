import { useState } from 'react';

import {
  Button,
  Chip,
  MOVE_SHEET_PREVIEW_SIZE,
  MoveSheet,
  ReorderableList,
  ScreenLayout,
} from '@/components';
import { BatchPicker } from '@/picking';
import {
  DestinationSheet,
  FileNameField,
  type ToolScreenProps,
} from '@/saving';

import { usePdfBuildJob } from '../hooks/usePdfBuildJob';
import type { PdfBuildSettings } from '../types';
import { BuildSettingsSections } from './BuildSettingsSections';
import { PageImageRow } from './PageImageRow';
import { PagePreview } from './PagePreview';

export function ImageToPdfScreen({ onBack, onResult }: ToolScreenProps) {
  const { job, dispatch, fileName, pickImages, saveActions } =
    usePdfBuildJob(onResult);
  const [openImageId, setOpenImageId] = useState<string | null>(null);
  const openImage = job.images.find((image) => image.id === openImageId);

  const changeSettings = (settings: Partial<PdfBuildSettings>) =>
    dispatch({ type: 'configured', settings });
  const moveImage = (fromIndex: number, toIndex: number) =>
    dispatch({ type: 'moved', fromIndex, toIndex });

  const nameField = (
    <FileNameField
      value={job.outputName}
      resultingName={fileName}
      onChange={(outputName) => changeSettings({ outputName })}
    />
  );
  const pageSheet = openImage && (
    <MoveSheet
      index={job.images.indexOf(openImage)}
      itemCount={job.images.length}
      preview={
        <PagePreview
          image={openImage}
          setup={job}
          size={MOVE_SHEET_PREVIEW_SIZE}
        />
      }
      onMove={moveImage}
      onClose={() => setOpenImageId(null)}
    >
      <Chip
        label="Remove"
        icon="trash-outline"
        onPress={() => dispatch({ type: 'removed', imageId: openImage.id })}
      />
    </MoveSheet>
  );

  return (
    <ScreenLayout
      title="Image to PDF"
      subtitle="One page for each photo"
      onBack={onBack}
      footer={
        <Button
          label="Create"
          submitsForm
          disabled={job.images.length === 0 || job.state === 'building'}
          onPress={saveActions.openPrompt}
        />
      }
      sheet={
        saveActions.prompt ? (
          <DestinationSheet
            title="Create PDF"
            actions={saveActions}
            nameField={nameField}
          />
        ) : (
          pageSheet
        )
      }
    >
      <ReorderableList
        items={job.images}
        onMove={moveImage}
        renderRow={(image, controls, index) => (
          <PageImageRow
            image={image}
            pageNumber={index + 1}
            setup={job}
            controls={controls}
            onOpen={() => setOpenImageId(image.id)}
            onRotate={() => dispatch({ type: 'rotated', imageId: image.id })}
          />
        )}
        header={
          <BatchPicker
            emptyTitle="Pick the photos for your PDF"
            listTitle="Pages"
            images={job.images}
            rejections={job.rejections}
            onPick={pickImages}
          />
        }
        footer={
          job.images.length > 0 && (
            <BuildSettingsSections
              settings={job}
              nameField={nameField}
              onChange={changeSettings}
            />
          )
        }
      />
    </ScreenLayout>
  );
}
