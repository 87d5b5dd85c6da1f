export { SupportScreen as default } from '../src/screens/info/TextScreens';
