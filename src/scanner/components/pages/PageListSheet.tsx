import { ConfirmSheet, MoveSheet, useExclusiveAction } from '@/components';
import { Thumbnail } from '@/imaging';
import { createScanPageRequest } from '@/imaging/domain/scanPageRequest';
import { formatCount } from '@/lib/format';

import { useScanDraft } from '../../hooks/scanContexts';

export type PageListRequest =
  { kind: 'view' | 'delete'; pageId: string } | { kind: 'discard' };

interface Props {
  request: PageListRequest;
  onClose(): void;
}

export function PageListSheet({ request, onClose }: Props) {
  const { pages, dispatch, deletePage, discardDraft } = useScanDraft();
  const runExclusively = useExclusiveAction();
  if (request.kind === 'discard') {
    return (
      <ConfirmSheet
        isDestructive
        title="Discard this scan?"
        message={`${formatCount(pages.length, 'page')} will be deleted. Files that you already saved stay.`}
        confirmLabel="Discard"
        onConfirm={() => runExclusively(discardDraft)}
        onClose={onClose}
      />
    );
  }
  const index = pages.findIndex((page) => page.id === request.pageId);
  if (request.kind === 'delete') {
    return (
      <ConfirmSheet
        isDestructive
        title={`Delete page ${index + 1}?`}
        message="This cannot be undone."
        confirmLabel="Delete"
        onConfirm={() => runExclusively(() => deletePage(request.pageId))}
        onClose={onClose}
      />
    );
  }
  return (
    <MoveSheet
      index={index}
      itemCount={pages.length}
      preview={
        <Thumbnail request={createScanPageRequest(pages[index])} size="large" />
      }
      onMove={(fromIndex, toIndex) =>
        dispatch({ type: 'moved', fromIndex, toIndex })
      }
      onClose={onClose}
    />
  );
}
