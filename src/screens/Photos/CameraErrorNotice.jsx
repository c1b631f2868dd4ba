import Notice from '../../components/Notice.jsx';

const CameraErrorNotice = ({
  camera: { hasFailedToStart, retryStart },
  style,
}) =>
  hasFailedToStart ? (
    <Notice
      icon="camera-off-outline"
      title="The camera could not start"
      message="Close other apps that use it, then try again."
      action={{ label: 'Retry', onPress: retryStart }}
      style={style}
    />
  ) : null;

export default CameraErrorNotice;
