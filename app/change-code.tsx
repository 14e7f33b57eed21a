export { ChangeCodeScreen as default } from '../src/screens/ChangeCodeScreen';
