export { FirmwareScreen as default } from '../src/screens/FirmwareScreen';
