import { useRouter } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SplitView } from '@/components/ui/SplitView';
import { useDiscardPrompt } from '@/components/ui/useDiscardPrompt';
import { useToast } from '@/contexts/ToastContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useLayout } from '@/hooks/useLayout';
import { MAX_NAME_LENGTH } from '@/lib/forms/textSchemas';
import { describeUnavailableFields } from '@/lib/reports/definition';
import { describeError } from '@/services/api/describeError';
import { hasErrorCode } from '@/services/api/errors';
import type { SavedReport } from '@/types/api';

import { reportErrorMessages } from '../../data/reportErrorMessages';
import { useReportBuilder } from '../../data/useReportBuilder';
import { useSaveReport } from '../../data/useSavedReports';
import { SavedReportLoader } from '../SavedReportLoader';
import { DefinitionFields } from './DefinitionFields';
import { ReportPreview } from './ReportPreview';

export function NewReportScreen({ copyOf }: { copyOf?: string }) {
  if (!copyOf) {
    return <ReportBuilderScreen />;
  }
  return (
    <SavedReportLoader id={copyOf}>
      {(report) => <ReportBuilderScreen template={{ ...report, name: `${report.name} (copy)` }} />}
    </SavedReportLoader>
  );
}

export function EditReportScreen({ id }: { id: string }) {
  return (
    <SavedReportLoader id={id}>
      {(report) => <ReportBuilderScreen template={report} editedId={id} />}
    </SavedReportLoader>
  );
}

interface ReportBuilderScreenProps {
  /** The initial values. */
  template?: SavedReport;
  /** The report that saving replaces. */
  editedId?: string;
}

function ReportBuilderScreen({ template, editedId }: ReportBuilderScreenProps) {
  const router = useRouter();
  const goBack = useGoBack();
  const { isTablet } = useLayout();
  const { showToast } = useToast();
  const builder = useReportBuilder(template);
  const { nameForm, definition, fieldsQuery } = builder;
  const { discardPrompt, allowLeaving } = useDiscardPrompt(builder.isDirty);
  const saveReport = useSaveReport(editedId);

  function onSuccess(report: SavedReport): void {
    allowLeaving();
    showToast({ message: 'Report saved', tone: 'success' });
    if (editedId) {
      goBack();
    } else {
      router.replace(`/report/${report.id}`);
    }
  }

  function onError(error: Error): void {
    if (isNameTaken(error)) {
      nameForm.setError(
        'name',
        { message: describeError(error, reportErrorMessages) },
        { shouldFocus: true },
      );
    }
  }

  const submitForm = nameForm.handleSubmit(({ name }) =>
    saveReport.mutate({ name, definition }, { onSuccess, onError }),
  );
  const preview = fieldsQuery.data && <ReportPreview definition={definition} />;

  const form = (
    <Screen
      title={editedId ? 'Edit report' : 'New report'}
      hasBackButton
      layout="form"
      background="surface"
      footer={
        <>
          {!isNameTaken(saveReport.error) && (
            <ErrorBanner error={saveReport.error} messages={reportErrorMessages} />
          )}
          <Button label="Save report" isLoading={saveReport.isPending} onPress={submitForm} />
        </>
      }
    >
      {template && template.unavailable_fields.length > 0 && (
        <Banner
          tone="warning"
          title="Taken out of this report"
          message={describeUnavailableFields(template)}
        />
      )}
      <FormTextField
        control={nameForm.control}
        name="name"
        label="Name"
        placeholder="For example, Faults by street"
        maxLength={MAX_NAME_LENGTH}
        isRequired
      />
      <DefinitionFields builder={builder} />
      {!isTablet && preview && (
        <Section title="Preview" gap="md">
          {preview}
        </Section>
      )}
      {discardPrompt}
    </Screen>
  );
  return <SplitView list={form} detail={<Screen title="Preview">{preview}</Screen>} />;
}

function isNameTaken(error: unknown): boolean {
  return hasErrorCode(error, 'report_name_taken');
}
