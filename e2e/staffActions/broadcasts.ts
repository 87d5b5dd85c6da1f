import { requireSuccess } from '../../dev/apiClient';
import { fillFields, findText, openBroadcast } from '../support/actions';
import { findDialogButton } from './steps';

function buildBroadcast(name, auditAction, table, columns, valuesByLabel = {}) {
  return {
    name,
    route: 'POST /broadcasts',
    auditAction,
    async createCase({ server, colleague, driver }) {
      const recipientName = `Recruit ${driver.name}`;
      const addRecipient = () =>
        auditAction === 'invitation_sent'
          ? colleague.post('/users', { name: recipientName, phone: server.generatePhone() })
          : server
              .createUser()
              .then(({ id }) => colleague.patch(`/users/${id}`, { name: recipientName }));
      const { id: userId } = await requireSuccess(addRecipient());
      return {
        screen: 'drivers',
        async openAction(page) {
          await Promise.all([
            page.waitForResponse(/query=Recruit/),
            page.getByRole('main').locator('input').fill(recipientName),
          ]);
          await openBroadcast(page, name);
          await findText(page, 'Goes to 1 person').waitFor();
          await fillFields(page, valuesByLabel);
          return findDialogButton(page, 'Send');
        },
        actAsColleague: addRecipient,
        conflictText: 'the number of people has changed',
        successText: 'Message on its way',
        expectedRows: [table, { userId, ...columns }],
      };
    },
  };
}

export const BROADCAST_ACTIONS = [
  buildBroadcast('Invite to the app', 'invitation_sent', 'smsMessages', {
    templateName: 'invitation',
  }),
  buildBroadcast('Remind about documents', 'document_reminder_sent', 'notifications', {
    kind: 'documents_missing',
  }),
  buildBroadcast(
    'Post a notice',
    'notice_sent',
    'notifications',
    { kind: 'notice' },
    { Notice: 'Closed on Sunday' },
  ),
];
