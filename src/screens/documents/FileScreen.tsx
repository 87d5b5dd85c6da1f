import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StoredFileViewer } from '../../components/documents/FileViewer';
import { Column } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { spacing } from '../../theme/tokens';

export function FileScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; resource: string; mimeType: string }>();
  const resource =
    params.resource === 'agreements' || params.resource === 'outbox'
      ? params.resource
      : 'documents';
  return (
    <Screen title={t(`viewer.titles.${resource}`)}>
      <Column grows style={{ padding: spacing.sm }}>
        <StoredFileViewer
          resource={resource}
          id={encodeURIComponent(params.id)}
          mimeType={params.mimeType}
        />
      </Column>
    </Screen>
  );
}
