import { usePermission } from '../hooks/usePermission.js';
import Notice from './Notice.jsx';

/** Explains why photo and Live features are disabled. Renders nothing unless the camera permission is denied. */
const CameraDeniedNotice = ({ style }) => {
  const { status, openSettings } = usePermission('camera');
  return status === 'denied' ? (
    <Notice
      icon="camera-off-outline"
      title="Camera access is off"
      message="Photos and Live are disabled until you allow the camera in Settings."
      action={{ label: 'Open Settings', onPress: openSettings }}
      style={style}
    />
  ) : null;
};

export default CameraDeniedNotice;
