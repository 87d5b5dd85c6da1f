export { MonthEndScreen as default } from '../../src/screens/office/MonthEndScreen';
