export { AgreementsScreen as default } from '../../src/screens/documents/AgreementsScreen';
