export { LicencesScreen as default } from '../src/screens/info/LicencesScreen';
