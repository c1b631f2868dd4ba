import CameraScreen from './CameraScreen.jsx';
import PhotoViewerScreen from './PhotoViewerScreen.jsx';

export const PHOTO_SCREENS = [
  {
    name: 'Camera',
    component: CameraScreen,
    options: { animation: 'fade', gestureEnabled: false },
  },
  { name: 'PhotoViewer', component: PhotoViewerScreen },
];
