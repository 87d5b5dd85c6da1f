export { StatusScreen as default } from '../../src/screens/office/StatusScreen';
