const CameraView = () => null;

export default CameraView;
