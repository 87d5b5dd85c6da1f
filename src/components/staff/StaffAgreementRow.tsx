import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCalendarDate } from '../../../contracts/calendar';
import type { Agreement } from '../../../contracts/schemas/agreements';
import { useAgreementActions } from '../../hooks/useAgreements';
import { usePickedFile } from '../../hooks/usePickedFile';
import { useServerTime } from '../../hooks/useServerTime';
import type { LocalFile } from '../../platform/types';
import { formatPerson, joinCaption } from '../../utils/format';
import { AgreementRow } from '../documents/AgreementRow';
import { FilePreview } from '../documents/FileViewer';
import { FormDialog } from '../forms/FormDialog';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ConfirmButton } from '../ui/ConfirmDialog';
import { Row } from '../ui/Layout';
import { ErrorNotice } from '../ui/Notice';
import { TaskButton } from '../ui/TaskButton';

function SignatureDialog({
  agreement,
  file,
  onClose,
}: {
  agreement: Agreement;
  file: LocalFile;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { signAgreement } = useAgreementActions();
  const today = getCalendarDate(useServerTime()).split('-').reverse().join('/');
  return (
    <FormDialog
      title={t('agreements.markSigned')}
      submitLabel={t('agreements.markSigned')}
      fields={{ signedAt: { kind: 'date', label: t('fields.signedAt'), initialValue: today } }}
      onSubmit={({ signedAt }) => signAgreement(agreement.id, file, signedAt)}
      onClose={onClose}
    >
      <AppText>
        {joinCaption(agreement.title, formatPerson(t, agreement.driverName, agreement.driverPhone))}
      </AppText>
      <FilePreview file={file} />
    </FormDialog>
  );
}

export function StaffAgreementRow({ agreement }: { agreement: Agreement }): ReactNode {
  const { t } = useTranslation();
  const { sendAgreement, deleteAgreement } = useAgreementActions();
  const { file, error, pickFile, clearFile } = usePickedFile();
  const { id, status, title } = agreement;
  return (
    <AgreementRow
      agreement={agreement}
      caption={formatPerson(t, agreement.driverName, agreement.driverPhone)}
    >
      <Row wraps>
        {status === 'pending' && (
          <TaskButton
            variant="secondary"
            label={t('agreements.markSent')}
            successMessage={t('common.saved')}
            onPress={() => sendAgreement(id)}
          />
        )}
        {status === 'sent' && (
          <Button
            variant="secondary"
            label={t('agreements.uploadSigned')}
            onPress={() => pickFile({ source: 'pdf' })}
          />
        )}
        <ConfirmButton
          isIconOnly
          variant="dangerOutline"
          icon="trash-outline"
          label={t('agreements.delete')}
          message={t('agreements.deleteQuestion', { title })}
          onConfirm={() => deleteAgreement(id)}
        />
      </Row>
      <ErrorNotice error={error} />
      {file && <SignatureDialog agreement={agreement} file={file} onClose={clearFile} />}
    </AgreementRow>
  );
}
