import { useEffect, useState } from 'react';
import CameraDeniedNotice from '../../components/CameraDeniedNotice.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollColumn from '../../components/ScrollColumn.jsx';
import { usePermission } from '../../hooks/usePermission.js';
import { useSettings } from '../../hooks/useSettings.js';
import LiveViewfinder from './LiveViewfinder.jsx';

/** Without the microphone, Live only guides; with voice off in Settings, it only shows captions. */
const LiveScreen = ({ route, navigation }) => {
  const { status, request: requestCamera } = usePermission('camera');
  const { request: requestMicrophone } = usePermission('microphone');
  const { isVoiceEnabled } = useSettings().settings;
  const [sessionNumber, setSessionNumber] = useState(1);

  useEffect(() => {
    requestCamera().then(
      result => result === 'granted' && isVoiceEnabled && requestMicrophone(),
    );
  }, [requestCamera, requestMicrophone, isVoiceEnabled]);

  return status === 'granted' ? (
    <LiveViewfinder
      key={sessionNumber}
      {...route.params}
      isMuted={!isVoiceEnabled}
      onStop={() => navigation.isFocused() && navigation.goBack()}
      onRestart={() => setSessionNumber(sessionNumber + 1)}
    />
  ) : (
    <Screen title="Live camera">
      <ScrollColumn>
        <CameraDeniedNotice />
      </ScrollColumn>
    </Screen>
  );
};

export default LiveScreen;
