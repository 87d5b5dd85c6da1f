export { SignInScreen as default } from '../src/screens/entry/SignInScreen';
