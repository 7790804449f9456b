import type { ReactNode } from 'react';

import {
  Card,
  ChipGroup,
  FieldRow,
  NumberField,
  RowGroup,
  Section,
} from '@/components';
import { PageSizeCards, QUALITY_RANGE, SearchableSwitch } from '@/pdf';

import type { PdfBuildSettings } from '../types';

const MARGIN_RANGE = { min: 0, max: 50 };

const ORIENTATION_OPTIONS = [
  { value: 'auto', label: 'Auto' },
  { value: 'portrait', label: 'Portrait' },
  { value: 'landscape', label: 'Landscape' },
] as const;

interface Props {
  settings: PdfBuildSettings;
  nameField: ReactNode;
  onChange(settings: Partial<PdfBuildSettings>): void;
}

export function BuildSettingsSections({
  settings,
  nameField,
  onChange,
}: Props) {
  return (
    <>
      <Section title="Page setup">
        <PageSizeCards
          value={settings.pageSize}
          onChange={(pageSize) => onChange({ pageSize })}
        />
        <Card>
          {settings.pageSize !== 'fit' && (
            <ChipGroup
              label="Orientation"
              options={ORIENTATION_OPTIONS}
              value={settings.orientation}
              onChange={(orientation) => onChange({ orientation })}
            />
          )}
          <FieldRow>
            <NumberField
              label="Margins (mm)"
              hint="0 to 50"
              range={MARGIN_RANGE}
              value={settings.marginMm}
              onChange={(marginMm) => onChange({ marginMm })}
            />
            <NumberField
              label="Quality"
              hint="100 keeps JPEGs as is"
              range={QUALITY_RANGE}
              value={settings.quality}
              onChange={(quality) => onChange({ quality })}
            />
          </FieldRow>
        </Card>
      </Section>
      <Section title="File">
        <Card>{nameField}</Card>
        <RowGroup>
          <SearchableSwitch
            value={settings.isSearchable}
            onChange={(isSearchable) => onChange({ isSearchable })}
          />
        </RowGroup>
      </Section>
    </>
  );
}
