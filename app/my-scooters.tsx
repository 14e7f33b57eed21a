export { MyScootersScreen as default } from '../src/screens/MyScootersScreen';
