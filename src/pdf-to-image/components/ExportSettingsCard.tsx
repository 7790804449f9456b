import type { ReactNode } from 'react';

import { Card, ChoiceCards, FieldRow, NumberField } from '@/components';
import { DPI_RANGE, QUALITY_RANGE } from '@/pdf';

import type { PdfExportSettings } from '../types';

const FORMAT_OPTIONS = [
  { value: 'png', label: 'PNG' },
  { value: 'jpeg', label: 'JPEG' },
] as const;

interface Props {
  settings: PdfExportSettings;
  nameField: ReactNode;
  onChange(settings: Partial<PdfExportSettings>): void;
}

export function ExportSettingsCard({ settings, nameField, onChange }: Props) {
  return (
    <Card>
      <ChoiceCards
        label="Format"
        options={FORMAT_OPTIONS}
        value={settings.format}
        onChange={(format) => onChange({ format })}
      />
      <FieldRow>
        <NumberField
          label="Resolution (dpi)"
          range={DPI_RANGE}
          value={settings.dpi}
          onChange={(dpi) => onChange({ dpi })}
        />
        {settings.format === 'jpeg' && (
          <NumberField
            label="JPEG quality"
            range={QUALITY_RANGE}
            value={settings.quality}
            onChange={(quality) => onChange({ quality })}
          />
        )}
      </FieldRow>
      {nameField}
    </Card>
  );
}
