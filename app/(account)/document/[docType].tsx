export { DocumentDetailScreen as default } from '../../../src/screens/documents/DocumentDetailScreen';
