export { TourEditorScreen } from './screens/TourEditorScreen';
