export { FileScreen as default } from '../../../src/screens/documents/FileScreen';
