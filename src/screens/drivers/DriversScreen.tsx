import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_TYPES, ONBOARDING_FILTERS } from '../../../contracts/enums';
import type { User, UserQuery } from '../../../contracts/schemas/users';
import { FormDialog } from '../../components/forms/FormDialog';
import { DeletionDueChip } from '../../components/staff/DeletionControls';
import { UserRow } from '../../components/staff/UserRow';
import { Chip } from '../../components/ui/Chip';
import { ChoiceGroup } from '../../components/ui/ChoiceGroup';
import { DialogButton } from '../../components/ui/ConfirmDialog';
import { EmptyState } from '../../components/ui/EmptyState';
import { Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { SplitView } from '../../components/ui/SplitView';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { useUserActions, useUsers } from '../../hooks/useUsers';
import { joinCaption } from '../../utils/format';
import { BroadcastButton } from './BroadcastButton';
import { DriverDetail } from './DriverDetail';

const FILTERS = ['all', ...ONBOARDING_FILTERS, 'staff'] as const;
type Filter = (typeof FILTERS)[number];

function toUserQuery(filter: Filter): UserQuery {
  if (filter === 'all') return {};
  return filter === 'staff' ? { role: 'staff' } : { role: 'driver', onboarding: filter };
}

function UserChips({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const progress = { approved: user.approvedTypeCount, total: DOCUMENT_TYPES.length };
  return (
    <>
      {user.role === 'staff' ? (
        <Chip tone="brand" icon="briefcase-outline" label={t('roles.staff')} />
      ) : (
        <Chip
          tone={progress.approved === progress.total ? 'success' : 'neutral'}
          icon="document-text-outline"
          label={t('documents.progress', progress)}
        />
      )}
      <DeletionDueChip dueAt={user.deletionDueAt} />
    </>
  );
}

export function DriversScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const userFilter = { query, ...toUserQuery(filter) };
  const users = useUsers(userFilter);
  const { createUser } = useUserActions();
  const { selectedId, selectItem } = useDetailSelection('/driver');
  const role = filter === 'staff' ? 'staff' : 'driver';

  const header = (
    <>
      <Row wraps>
        <DialogButton
          grows
          icon="add"
          label={t(`drivers.add.${role}`)}
          renderDialog={(closeDialog) => (
            <FormDialog
              title={t(`drivers.add.${role}`)}
              fields={{
                name: { kind: 'name', label: t('fields.name') },
                phone: { kind: 'phone', label: t('fields.phone'), errorCodes: ['PHONE_IN_USE'] },
              }}
              onSubmit={(values) =>
                createUser({ ...values, role }).then(({ id }) => selectItem(id))
              }
              onClose={closeDialog}
            >
              {role === 'staff' && (
                <Notice tone="warning" message={t('driver.roleQuestion.staff')} />
              )}
              {role === 'staff' && <Notice message={t('drivers.promoteHint')} />}
            </FormDialog>
          )}
        />
        <BroadcastButton
          grows
          filter={userFilter}
          audienceName={joinCaption(
            filter === 'all' ? !query && t('broadcast.allDrivers') : t(`drivers.filters.${filter}`),
            query && t('broadcast.search', { query }),
          )}
        />
      </Row>
      <SearchField label={t('drivers.search')} onSearch={setQuery} />
      <ChoiceGroup
        label={t('common.filter')}
        values={FILTERS}
        selected={filter}
        onSelect={setFilter}
        getLabel={(value) => t(`drivers.filters.${value}`)}
      />
    </>
  );
  return (
    <Screen kind="tab" title={t('drivers.title')} hasRefreshButton>
      <SplitView
        detail={
          selectedId ? (
            <DriverDetail
              key={selectedId}
              userId={selectedId}
              onDeleted={() => selectItem(undefined)}
            />
          ) : (
            <EmptyState icon="people-outline" title={t('drivers.select')} />
          )
        }
      >
        <PagedList
          header={header}
          query={users}
          emptyState={{
            icon: 'search-outline',
            title: t('drivers.empty'),
            hint: t('common.changeFilter'),
          }}
          renderItem={(user) => (
            <UserRow
              user={user}
              chips={<UserChips user={user} />}
              isSelected={user.id === selectedId}
              onPress={() => selectItem(user.id)}
            />
          )}
        />
      </SplitView>
    </Screen>
  );
}
