import {
  IconTile,
  Notice,
  RowContent,
  RowGroup,
  TextButton,
  useExclusiveAction,
} from '@/components';
import { getErrorMessage } from '@/lib/errors';

import type { OutputDirectoryState } from '../hooks/useOutputDirectory';

interface Props {
  directoryState: OutputDirectoryState;
}

export function DirectoryCard({ directoryState }: Props) {
  const { directory, isListing, listingError, pickDirectory } = directoryState;
  const runExclusively = useExclusiveAction();
  return (
    <>
      <RowGroup>
        <RowContent
          leading={<IconTile icon="folder-outline" />}
          title={directory?.name ?? 'No folder yet'}
          description={isListing ? 'Checking names…' : 'Copies go here'}
          trailing={
            <TextButton
              label="Choose folder"
              onPress={() => runExclusively(pickDirectory)}
            />
          }
        />
      </RowGroup>
      {listingError !== null && (
        <Notice
          tone="danger"
          title="Choose the folder again"
          message={`${directory?.name} could not be read. It may have been moved or deleted.\n${getErrorMessage(listingError)}`}
        />
      )}
    </>
  );
}
