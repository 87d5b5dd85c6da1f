export { LanguageScreen as default } from '../src/screens/entry/LanguageScreen';
