export { DisplayScreen as default } from '../src/screens/DisplayScreen';
