import type { Dispatch, ReactNode } from 'react';

import { Button, Card, EmptyState, Section } from '@/components';
import { formatByteSize, formatInteger } from '@/lib/format';
import { PageRangeField, SplitChoice } from '@/pdf';
import {
  MAX_ORGANIZE_BYTES,
  MAX_ORGANIZE_PAGES,
} from '@/pdf/domain/organizeLimits';

import type { OrganizeAction } from '../domain/organizeJob';
import type { OrganizeJob } from '../types';

interface Props {
  job: OrganizeJob;
  nameField: ReactNode;
  dispatch: Dispatch<OrganizeAction>;
  onBrowse(): void;
}

export function OrganizeHeader({ job, nameField, dispatch, onBrowse }: Props) {
  const pageCount = job.pages.length;
  const includedCount = job.pages.filter((page) => page.isIncluded).length;
  if (pageCount === 0) {
    return (
      <EmptyState
        icon="layers-outline"
        title="Pick one or more PDFs"
        message={`Merge, reorder, rotate, extract or split their pages. Up to ${formatByteSize(MAX_ORGANIZE_BYTES)} and ${formatInteger(MAX_ORGANIZE_PAGES)} pages in all.`}
      >
        <Button label="Browse files" onPress={onBrowse} />
      </EmptyState>
    );
  }
  return (
    <>
      <Section title="Save as">
        <Card>
          <SplitChoice
            isSplit={job.isSplit}
            onChange={(isSplit) =>
              dispatch({ type: 'configured', settings: { isSplit } })
            }
          />
          {nameField}
        </Card>
      </Section>
      <Section
        title="Pages"
        detail={`${formatInteger(includedCount)} of ${formatInteger(pageCount)} kept`}
      >
        <PageRangeField
          label="Pages to keep"
          text={job.rangeText}
          pageCount={pageCount}
          onChangeText={(text) => dispatch({ type: 'rangeTyped', text })}
        />
      </Section>
    </>
  );
}
