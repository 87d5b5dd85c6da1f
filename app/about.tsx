export { AboutScreen as default } from '../src/screens/info/TextScreens';
