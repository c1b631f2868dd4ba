const ManualViewerScreen = () => null;

export default ManualViewerScreen;
