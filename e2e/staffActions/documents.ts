import { requireSuccess } from '../../dev/apiClient';
import { createSpecimenPdf, createSpecimenPhoto } from '../../dev/specimens';
import { chooseFile, findButton, openTab } from '../support/actions';
import {
  deleteAccount,
  describeConflict,
  findDialogButton,
  openConfirmation,
  openForm,
  openQueue,
} from './steps';

async function uploadDocument(driver) {
  const photo = await createSpecimenPhoto('PAN', 400);
  return requireSuccess(driver.uploadFile('/documents', photo, { docType: 'pan' }));
}

const createAgreement = (staff, driver) =>
  requireSuccess(staff.post('/agreements', { userId: driver.id, title: 'Loan' }));

export const DOCUMENT_ACTIONS = [
  {
    name: 'Upload for a driver',
    route: 'POST /documents',
    auditAction: 'document_uploaded',
    createCase: ({ colleague, driver }) => ({
      screen: `document/pan?userId=${driver.id}`,
      async openAction(page) {
        await chooseFile(page, 'Gallery', 'pan.jpg', await createSpecimenPhoto('PAN', 400));
        return findDialogButton(page, 'Send');
      },
      isQueued: true,
      actAsColleague: () => deleteAccount(colleague, driver),
      conflictText: 'This is no longer available.',
      successText: 'Uploaded',
      expectedRows: ['documents', { userId: driver.id }],
    }),
  },
  {
    name: 'Approve',
    route: 'POST /documents/{id}/review',
    auditAction: 'document_approved',
    async createCase({ colleague, driver }) {
      const { id } = await uploadDocument(driver);
      return {
        screen: `review/${id}`,
        openAction: (page) => findButton(page, 'Approve'),
        actAsColleague: () =>
          colleague.post(`/documents/${id}/review`, { decision: 'reject', reasonCode: 'blurred' }),
        conflictText: describeConflict('Document rejected'),
        successText: 'Document approved',
        expectedRows: ['documents', { id, status: 'approved' }],
      };
    },
  },
  {
    name: 'Reject a document',
    route: 'POST /documents/{id}/review',
    auditAction: 'document_rejected',
    async createCase({ colleague, driver }) {
      const { id } = await uploadDocument(driver);
      return {
        screen: `review/${id}`,
        openAction: (page) =>
          openForm(page, 'Reject', { 'Reason in your own words': 'Too dark' }, 'Reject'),
        actAsColleague: () => colleague.post(`/documents/${id}/review`, { decision: 'approve' }),
        conflictText: describeConflict('Document approved'),
        expectedRows: ['documents', { id, status: 'rejected', rejectReason: 'Too dark' }],
      };
    },
  },
  {
    name: 'Delete file',
    route: 'DELETE /documents/{id}',
    auditAction: 'document_deleted',
    async createCase({ colleague, driver }) {
      const { id } = await uploadDocument(driver);
      return {
        screen: `document/pan?userId=${driver.id}`,
        openAction: (page) => openConfirmation(page, 'Delete file'),
        actAsColleague: () => colleague.post(`/documents/${id}/review`, { decision: 'approve' }),
        conflictText: describeConflict('Document approved'),
        removedText: 'Delete file',
        expectedRows: ['documents', { id }, 0],
      };
    },
  },
  {
    name: 'New agreement',
    route: 'POST /agreements',
    auditAction: 'agreement_created',
    createCase: ({ colleague, driver }) => ({
      screen: `driver/${driver.id}`,
      async openAction(page) {
        await openTab(page, 'Agreements');
        return openForm(page, 'New agreement', { Title: 'Loan' });
      },
      actAsColleague: () => deleteAccount(colleague, driver),
      conflictText: describeConflict('Account deleted'),
      expectedRows: ['agreements', { userId: driver.id }],
    }),
  },
  {
    name: 'Mark sent',
    route: 'POST /agreements/{id}/send',
    auditAction: 'agreement_sent',
    async createCase({ colleague, driver }) {
      const { id } = await createAgreement(colleague, driver);
      return {
        screen: 'staff',
        async openAction(page) {
          await openQueue(page, 'Agreements', driver);
          return findButton(page, 'Mark sent');
        },
        actAsColleague: () => colleague.post(`/agreements/${id}/send`),
        conflictText: describeConflict('Agreement sent'),
        expectedRows: ['agreements', { id, status: 'sent' }],
      };
    },
  },
  {
    name: 'Mark signed',
    route: 'POST /agreements/{id}/signed',
    auditAction: 'agreement_signed',
    async createCase({ colleague, driver }) {
      const { id } = await createAgreement(colleague, driver);
      await colleague.post(`/agreements/${id}/send`);
      const pdf = await createSpecimenPdf('Loan');
      return {
        screen: 'staff',
        async openAction(page) {
          await openQueue(page, 'Agreements', driver);
          await chooseFile(page, 'Upload signed PDF', 'loan.pdf', pdf);
          return findDialogButton(page, 'Mark signed');
        },
        actAsColleague: () => colleague.uploadFile(`/agreements/${id}/signed`, pdf),
        conflictText: describeConflict('Agreement signed'),
        expectedRows: ['agreements', { id, status: 'signed' }],
      };
    },
  },
  {
    name: 'Delete agreement',
    route: 'DELETE /agreements/{id}',
    auditAction: 'agreement_deleted',
    async createCase({ colleague, driver }) {
      const { id } = await createAgreement(colleague, driver);
      await colleague.post(`/agreements/${id}/send`);
      const pdf = await createSpecimenPdf('Loan');
      return {
        screen: 'staff',
        async openAction(page) {
          await openQueue(page, 'Agreements', driver);
          return openConfirmation(page, 'Delete agreement');
        },
        actAsColleague: () => colleague.uploadFile(`/agreements/${id}/signed`, pdf),
        conflictText: describeConflict('Agreement signed'),
        removedText: driver.name,
        expectedRows: ['agreements', { id }, 0],
      };
    },
  },
];
