export { HistoryScreen as default } from '../../../src/screens/home/HistoryScreen';
