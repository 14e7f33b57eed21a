export { CodeEntryScreen as default } from '../src/screens/CodeEntryScreen';
