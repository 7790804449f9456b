import {
  Button,
  ButtonRow,
  Card,
  RowGroup,
  Section,
  SegmentedControl,
  TextField,
} from '@/components';
import { PageSizeCards, SearchableSwitch, SplitChoice } from '@/pdf';

import { useScanDraft, useScanExport } from '../../hooks/scanContexts';

const NAMING_OPTIONS = [
  { value: 'typed', label: 'Type a name' },
  { value: 'rule', label: 'Use a rule' },
] as const;

interface Props {
  onEditRule(): void;
}

export function ExportOptionSections({ onEditRule }: Props) {
  const { pages } = useScanDraft();
  const { options, changeOptions } = useScanExport();
  return (
    <>
      {options.format === 'pdf' && (
        <Section title="PDF">
          {pages.length > 1 && (
            <SplitChoice
              isSplit={options.isSplit}
              onChange={(isSplit) =>
                changeOptions({ isSplit, savedPageIds: [] })
              }
            />
          )}
          <PageSizeCards
            value={options.pageSize}
            onChange={(pageSize) => changeOptions({ pageSize })}
          />
          <RowGroup>
            <SearchableSwitch
              value={options.isSearchable}
              onChange={(isSearchable) => changeOptions({ isSearchable })}
            />
          </RowGroup>
        </Section>
      )}
      <Card>
        <SegmentedControl
          label="Naming"
          options={NAMING_OPTIONS}
          value={options.naming}
          onChange={(naming) => changeOptions({ naming })}
        />
        {options.naming === 'typed' ? (
          <TextField
            label="File name"
            value={options.typedName}
            error={options.typedName.trim() === '' ? 'Enter a name' : null}
            onChangeText={(typedName) => changeOptions({ typedName })}
          />
        ) : (
          <ButtonRow>
            <Button
              label="Edit rule"
              variant="secondary"
              onPress={onEditRule}
            />
          </ButtonRow>
        )}
      </Card>
    </>
  );
}
