export { DeletionGuideScreen as default } from '../src/screens/info/TextScreens';
