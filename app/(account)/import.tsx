export { ImportScreen as default } from '../../src/screens/office/ImportScreen';
