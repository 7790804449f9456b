import { useState } from 'react';

import {
  AppText,
  IconTile,
  PressableRow,
  RowContent,
  RowGroup,
  Section,
} from '@/components';
import { useHistory, type JobHistory } from '@/history';
import { formatCount } from '@/lib/format';
import { useForegroundEffect } from '@/lib/useForegroundEffect';

import { formatJobTime } from '../domain/formatJobTime';
import { TOOLS } from '../tools';

interface Props {
  onOpenJob(job: JobHistory): void;
}

export function RecentJobs({ onOpenJob }: Props) {
  const jobs = useHistory();
  const [now, setNow] = useState(() => new Date());
  useForegroundEffect(() => setNow(new Date()));
  if (!jobs) return null;
  return (
    <Section title="Recent jobs">
      <RowGroup>
        {jobs.length === 0 && (
          <RowContent
            leading={<IconTile icon="time-outline" />}
            title="No recent jobs"
            description="What you save or share appears here"
          />
        )}
        {jobs.map((job) => (
          <PressableRow
            key={job.id}
            leading={<IconTile icon={TOOLS[job.tool].icon} />}
            title={job.summary}
            description={formatJobTime(job.createdAt, now)}
            trailing={
              job.fileCount > 0 && (
                <AppText variant="small" tone="faint">
                  {formatCount(job.fileCount, 'file')}
                </AppText>
              )
            }
            onPress={() => onOpenJob(job)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
