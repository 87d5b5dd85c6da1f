import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IMPORT_COLUMNS } from '../../../contracts/enums';
import type { ImportChange, ImportError } from '../../../contracts/schemas/vehicles';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Layout';
import { ErrorNotice, Notice } from '../../components/ui/Notice';
import { VirtualList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { TaskButton } from '../../components/ui/TaskButton';
import { useDevice } from '../../contexts/DeviceContext';
import { usePickedFile } from '../../hooks/usePickedFile';
import { useVehicleActions } from '../../hooks/useVehicles';
import type { LocalFile } from '../../platform/types';
import { toClientError } from '../../utils/clientError';
import { formatNumber } from '../../utils/format';
import { ImportChangeRow, ImportErrorRow } from './ImportRows';

const TEMPLATE_NAME = 'fleet-template.csv';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { files } = useDevice();
  const { importVehicles } = useVehicleActions();
  const {
    mutate: runImport,
    data: result,
    error,
    isPending,
    variables,
  } = useMutation({
    mutationFn: ({ file, isDryRun }: { file: LocalFile; isDryRun: boolean }) =>
      importVehicles(file, isDryRun),
  });
  const picker = usePickedFile((file) => runImport({ file, isDryRun: true }));
  const { file } = picker;
  const failure = error && toClientError(error);
  const { errors, errorCount } = (failure?.details ?? {}) as {
    errors?: ImportError[];
    errorCount?: number;
  };
  const isApplied = result !== undefined && !variables.isDryRun;

  async function exportTemplate(): Promise<void> {
    const uri = await files.createTemporaryUri(
      new TextEncoder().encode(`\ufeff${IMPORT_COLUMNS.join(',')}\r\n`),
      TEMPLATE_NAME,
    );
    await files.exportFile({ uri, name: TEMPLATE_NAME, mimeType: 'text/csv' });
  }

  const header = (
    <>
      <Card>
        <AppText variant="small">{t('import.intro')}</AppText>
        <Row wraps>
          <Button
            grows
            variant={result ? 'secondary' : 'primary'}
            icon="document-attach-outline"
            label={t('import.choose')}
            isBusy={isPending}
            onPress={() => picker.pickFile({ source: 'table' })}
          />
          <TaskButton
            grows
            variant="secondary"
            icon="download-outline"
            label={t('import.template')}
            onPress={exportTemplate}
          />
        </Row>
      </Card>
      <ErrorNotice error={picker.error} />
      {file && <AppText variant="strong">{file.name}</AppText>}
      {isPending && (
        <Notice
          icon="hourglass-outline"
          message={t(variables.isDryRun ? 'import.checking' : 'import.applying')}
        />
      )}
      {errors && (
        <Notice
          tone="danger"
          message={t('import.failed', { count: errorCount ?? errors.length })}
        />
      )}
      {failure?.code === 'FILE_TYPE_UNSUPPORTED' ? (
        <Notice tone="danger" message={t('import.unreadable')} />
      ) : (
        !errors && <ErrorNotice error={error} />
      )}
      {failure?.isTransient && variables && (
        <Button label={t('common.retry')} onPress={() => runImport(variables)} />
      )}
      {result && (
        <Notice
          tone={isApplied ? 'success' : 'brand'}
          message={t(isApplied ? 'import.applied' : 'import.preview', {
            created: formatNumber(result.createdCount),
            updated: formatNumber(result.updatedCount),
            unchanged: formatNumber(result.unchangedCount),
          })}
        />
      )}
      {result?.ignoredHeaders.length ? (
        <AppText variant="small">
          {t('import.ignoredHeaders', { headers: result.ignoredHeaders.join(', ') })}
        </AppText>
      ) : null}
      {isApplied && (
        <Button label={t('import.openFleet')} onPress={() => router.dismissTo('/fleet')} />
      )}
      {file && !isApplied && result?.changes.length ? (
        <Button
          icon="checkmark"
          label={t('import.apply')}
          onPress={() => runImport({ file, isDryRun: false })}
        />
      ) : null}
    </>
  );
  return (
    <Screen title={t('import.title')}>
      <VirtualList<ImportError | ImportChange>
        header={header}
        items={errors ?? result?.changes ?? []}
        getKey={(_item, index) => String(index)}
        renderItem={(item) =>
          'code' in item ? <ImportErrorRow error={item} /> : <ImportChangeRow change={item} />
        }
      />
    </Screen>
  );
}
