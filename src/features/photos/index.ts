export { PhotoFigure } from './components/PhotoFigure';
export { PhotoGallery } from './components/PhotoGallery';
export { usePhotoIntake } from './hooks/usePhotoIntake';
export { PhotoEditorScreen } from './screens/PhotoEditorScreen';
export { PhotoViewerScreen } from './screens/PhotoViewerScreen';
