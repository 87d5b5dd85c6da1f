export { AuditScreen as default } from '../../src/screens/office/AuditScreen';
