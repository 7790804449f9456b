import { useState } from 'react';

import {
  Button,
  MOVE_SHEET_PREVIEW_SIZE,
  MoveSheet,
  ReorderableList,
  ScreenLayout,
} from '@/components';
import { RotatedThumbnail } from '@/imaging';
import { createPdfPageRequest } from '@/pdf';
import { RejectionNotice } from '@/picking';
import {
  DestinationSheet,
  FileNameField,
  type ToolScreenProps,
} from '@/saving';

import { OrganizedPageRow } from './OrganizedPageRow';
import { OrganizeHeader } from './OrganizeHeader';
import { useOrganizeJob } from '../hooks/useOrganizeJob';

const PREVIEW_FRAME = {
  width: MOVE_SHEET_PREVIEW_SIZE,
  height: MOVE_SHEET_PREVIEW_SIZE,
};

export function OrganizePdfScreen({ onBack, onResult }: ToolScreenProps) {
  const { job, dispatch, firstFileName, pickPdfs, saveActions } =
    useOrganizeJob(onResult);
  const [openPageId, setOpenPageId] = useState<string | null>(null);
  const openPage = job.pages.find((page) => page.id === openPageId);
  const movePage = (fromIndex: number, toIndex: number) =>
    dispatch({ type: 'moved', fromIndex, toIndex });

  const nameField = (
    <FileNameField
      value={job.outputName}
      resultingName={firstFileName}
      onChange={(outputName) =>
        dispatch({ type: 'configured', settings: { outputName } })
      }
    />
  );
  const pageSheet = openPage && (
    <MoveSheet
      index={job.pages.indexOf(openPage)}
      itemCount={job.pages.length}
      onMove={movePage}
      onClose={() => setOpenPageId(null)}
      preview={
        <RotatedThumbnail
          request={createPdfPageRequest(openPage.pdf.uri, openPage.pageNumber)}
          size="large"
          frame={PREVIEW_FRAME}
          rotation={openPage.rotation}
        />
      }
    />
  );

  return (
    <ScreenLayout
      title="Organize PDF"
      subtitle="Merge, extract and split"
      onBack={onBack}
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
      footer={
        job.pages.length > 0 && (
          <>
            <Button label="Add PDFs" variant="secondary" onPress={pickPdfs} />
            <Button
              label="Create"
              submitsForm
              disabled={!job.pages.some((page) => page.isIncluded)}
              onPress={saveActions.openPrompt}
            />
          </>
        )
      }
    >
      <ReorderableList
        items={job.pages}
        onMove={movePage}
        renderRow={(page, controls, index) => (
          <OrganizedPageRow
            page={page}
            position={index + 1}
            controls={controls}
            onOpen={() => setOpenPageId(page.id)}
            onToggle={() => dispatch({ type: 'toggled', pageId: page.id })}
            onRotate={() => dispatch({ type: 'rotated', pageId: page.id })}
          />
        )}
        header={
          <>
            <RejectionNotice rejections={job.rejections} />
            <OrganizeHeader
              job={job}
              nameField={nameField}
              dispatch={dispatch}
              onBrowse={pickPdfs}
            />
          </>
        }
      />
    </ScreenLayout>
  );
}
