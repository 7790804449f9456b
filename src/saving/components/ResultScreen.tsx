import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  Notice,
  ScreenLayout,
  ScrollContent,
  StatCard,
} from '@/components';

import { describeResult } from '../domain/describeResult';
import { filterOutputs } from '../domain/jobResults';
import type { JobResult } from '../types';
import { ResultList } from './ResultList';

interface Props {
  result: JobResult;
  /** Secondary buttons. */
  extraActions?: ReactNode;
  onBack?(): void;
  onDone(): void;
}

const STATE_ICONS = {
  done: 'checkmark-done-outline',
  partial: 'alert-circle-outline',
  cancelled: 'stop-circle-outline',
} as const;

export function ResultScreen({ result, extraActions, onBack, onDone }: Props) {
  const { headline, message, savedLabel, destinationLabel } =
    describeResult(result);
  const savedOutputs = filterOutputs(result, 'saved');
  const failures = [
    ...filterOutputs(result, 'failed'),
    ...savedOutputs.flatMap((output) => output.inputFailures),
  ];
  const warnings = new Set(savedOutputs.flatMap((output) => output.warnings));
  return (
    <ScreenLayout
      title="Result"
      subtitle={destinationLabel}
      onBack={onBack}
      footer={
        <>
          {extraActions}
          <Button label="Done" onPress={onDone} />
        </>
      }
    >
      <ScrollContent>
        <EmptyState
          icon={STATE_ICONS[result.state]}
          title={headline}
          message={message}
        />
        <View className="flex-row flex-wrap gap-2.5">
          <StatCard
            label={savedLabel}
            count={savedOutputs.length}
            tone="success"
          />
          <StatCard
            label="Failed"
            count={failures.length}
            tone={failures.length > 0 ? 'danger' : 'faint'}
          />
        </View>
        {[...warnings].map((warning) => (
          <Notice
            key={warning}
            title={warning}
            message={savedOutputs
              .filter((output) => output.warnings.includes(warning))
              .map((output) => output.name)
              .join(', ')}
          />
        ))}
        <ResultList
          title="What failed"
          icon="alert-circle"
          tone="danger"
          entries={failures}
        />
        <ResultList
          title="Cancelled"
          icon="remove-circle-outline"
          tone="faint"
          entries={filterOutputs(result, 'cancelled')}
        />
        <ResultList
          title="New files"
          icon="checkmark-circle"
          tone="success"
          entries={savedOutputs}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}
