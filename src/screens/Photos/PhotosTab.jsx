const PhotosTab = () => null;

export default PhotosTab;
