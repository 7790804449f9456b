import {
  Button,
  Footnote,
  ScreenLayout,
  ScrollContent,
  useCopyText,
} from '@/components';
import type { ScanPage } from '@/imaging';
import { createFileName } from '@/naming/domain/typedNames';
import {
  DestinationSheet,
  FileNameField,
  useSaveActions,
  type ToolScreenProps,
} from '@/saving';
import { useServices } from '@/services';

import { OcrContent } from './OcrContent';
import { planTextFile } from '../domain/planTextFile';
import { joinResultTexts } from '../domain/recognizeSources';
import { useOcrJob } from '../hooks/useOcrJob';

interface Props extends ToolScreenProps {
  /** Recognized as soon as the screen opens. */
  scanPages?: ScanPage[];
}

export function OcrScreen({ scanPages = [], onBack, onResult }: Props) {
  const { appFiles } = useServices();
  const { job, pickImage, retryRecognition, setOutputName } =
    useOcrJob(scanPages);
  const copyText = useCopyText();
  const text = joinResultTexts(job.outcome?.results ?? []);
  const fileName = createFileName(job.outputName, 'txt');
  const saveActions = useSaveActions({
    createPlan: () => ({
      outputs: [planTextFile(appFiles, fileName, text)],
      history: { tool: 'ocr', summary: `Created ${fileName}` },
    }),
    onResult,
  });

  return (
    <ScreenLayout
      title="OCR"
      subtitle={job.outcome ? job.title : 'Copy the text in a picture'}
      onBack={onBack}
      footer={
        text !== '' && (
          <>
            <Button
              label="Save as .txt"
              variant="secondary"
              onPress={saveActions.openPrompt}
            />
            <Button label="Copy all" onPress={() => copyText(text)} />
          </>
        )
      }
      sheet={
        saveActions.prompt && (
          <DestinationSheet
            title="Save the text"
            actions={saveActions}
            showsNameField
            nameField={
              <FileNameField
                value={job.outputName}
                resultingName={fileName}
                onChange={setOutputName}
              />
            }
          />
        )
      }
    >
      <ScrollContent>
        <OcrContent
          outcome={job.outcome}
          text={text}
          hasSources={job.sources.length > 0}
          onPick={pickImage}
          onRetry={retryRecognition}
        />
        <Footnote>
          Reads printed text in the Latin script, such as English, French,
          German and Spanish.
        </Footnote>
      </ScrollContent>
    </ScreenLayout>
  );
}
