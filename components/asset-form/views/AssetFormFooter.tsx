import Check from 'lucide-react-native/icons/check';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonBar } from '@/components/ui/ButtonBar';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useToast } from '@/contexts/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { AssetForm } from '../data/useAssetForm';
import { FormErrorBanner } from './FormErrorBanner';

interface AssetFormFooterProps {
  assetForm: AssetForm;
  onSaved: (assetId: string) => void;
  /** Adds "Save and add another", which calls this instead of onSaved. */
  onAddAnother?: () => void;
}

export function AssetFormFooter({
  assetForm: { form, assetType, saveAsset },
  onSaved,
  onAddAnother,
}: AssetFormFooterProps) {
  const { haptics } = useDependencies();
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const { isSubmitting } = useFormState({ control: form.control });

  function createSubmitHandler(afterSave: (assetId: string) => void): () => void {
    return form.handleSubmit(async (values) => {
      const assetId = await saveAsset(values);
      if (assetId) {
        Keyboard.dismiss();
        haptics.signalSuccess();
        showToast({
          message: `${values.reference} saved${isOnline ? '' : ' on this device. It will sync later.'}`,
          tone: 'success',
        });
        afterSave(assetId);
      }
    });
  }

  return (
    <>
      <FormErrorBanner control={form.control} assetType={assetType} />
      <ButtonBar>
        {onAddAnother && (
          <Button
            label="Save and add another"
            variant="secondary"
            disabled={isSubmitting}
            onPress={createSubmitHandler(onAddAnother)}
          />
        )}
        <Button label="Save" icon={Check} isLoading={isSubmitting} onPress={createSubmitHandler(onSaved)} />
      </ButtonBar>
    </>
  );
}
