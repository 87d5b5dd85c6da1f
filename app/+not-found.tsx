export { NotFoundScreen as default } from '../src/screens/info/NotFoundScreen';
