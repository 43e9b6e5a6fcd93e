import { useDiscardPrompt } from '@/components/ui/useDiscardPrompt';

import { useImportFlow } from '../data/useImportFlow';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { ImportingStep } from './ImportingStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';

export function ImportScreen() {
  const flow = useImportFlow();
  const { step, inspection, draft, preview, applyMutation } = flow;
  const { discardPrompt } = useDiscardPrompt(step === 'columns' || step === 'preview');

  return (
    <>
      {step === 'file' && <FileStep flow={flow} />}
      {step === 'columns' && draft && inspection && (
        <ColumnsStep flow={flow} draft={draft} inspection={inspection} />
      )}
      {step === 'preview' && draft && preview && <PreviewStep flow={flow} draft={draft} preview={preview} />}
      {step === 'importing' && draft && inspection && (
        <ImportingStep
          fileName={draft.file.name}
          rowCount={inspection.row_count}
          uploadedFraction={flow.uploadedFraction}
        />
      )}
      {step === 'result' && draft && applyMutation.data && (
        <ResultStep draft={draft} result={applyMutation.data} onRestart={flow.restart} />
      )}
      {discardPrompt}
    </>
  );
}
