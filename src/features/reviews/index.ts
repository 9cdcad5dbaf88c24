export { ReviewFigures } from './components/ReviewFigures';
export { ReviewList } from './components/ReviewList';
export { ReviewEditorScreen } from './screens/ReviewEditorScreen';
