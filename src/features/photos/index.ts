export { PhotoFigure } from './components/PhotoFigure';
export { PhotoGallery } from './components/PhotoGallery';
export { usePhotoImport } from './hooks/usePhotoImport';
export { PhotoEditorScreen } from './screens/PhotoEditorScreen';
export { PhotoViewerScreen } from './screens/PhotoViewerScreen';
