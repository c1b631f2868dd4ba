import { useState } from 'react';
import Button from '../../components/Button.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Screen from '../../components/Screen.jsx';
import { usePermission } from '../../hooks/usePermission.js';
import VoiceConversation from './VoiceConversation.jsx';

const VoiceScreen = ({ route, navigation }) => {
  const { status, openSettings } = usePermission('microphone');
  const [sessionNumber, setSessionNumber] = useState(1);
  const closeScreen = () => navigation.isFocused() && navigation.goBack();

  return status === 'granted' ? (
    <VoiceConversation
      key={sessionNumber}
      {...route.params}
      onStop={closeScreen}
      onRestart={() => setSessionNumber(sessionNumber + 1)}
    />
  ) : (
    <Screen title="Voice mode">
      <EmptyState
        icon="microphone-off"
        title="Microphone access is off"
        hint="Type your question, or allow the microphone in Settings."
        action={{ label: 'Use the keyboard', onPress: closeScreen }}
      >
        <Button label="Open Settings" variant="text" onPress={openSettings} />
      </EmptyState>
    </Screen>
  );
};

export default VoiceScreen;
