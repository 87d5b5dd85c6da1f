export { TermsScreen as default } from '../src/screens/info/TextScreens';
