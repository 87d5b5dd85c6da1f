export { DocumentsScreen as default } from '../../../src/screens/documents/DocumentsScreen';
