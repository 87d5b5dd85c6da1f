export { PrivacyScreen as default } from '../src/screens/info/TextScreens';
