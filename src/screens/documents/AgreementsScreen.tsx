import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallOfficeButton } from '../../components/account/CallButton';
import { AgreementRow } from '../../components/documents/AgreementRow';
import { Notice } from '../../components/ui/Notice';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useAccount } from '../../contexts/AccountContext';
import { useAgreements } from '../../hooks/useAgreements';

export function AgreementsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useAgreements({ userId: useAccount().user.id });
  const needsSignature = query.data?.some((agreement) => agreement.status === 'sent');
  return (
    <Screen title={t('agreements.title')} hasRefreshButton>
      <PagedList
        query={query}
        header={
          needsSignature && (
            <Notice tone="neutral" message={t('agreements.signAtOffice')}>
              <CallOfficeButton />
            </Notice>
          )
        }
        emptyState={{
          icon: 'create-outline',
          title: t('agreements.empty'),
          hint: t('agreements.emptyHint'),
        }}
        renderItem={(agreement) => <AgreementRow agreement={agreement} />}
      />
    </Screen>
  );
}
