import { ScrollView, View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import Icon from '../../components/Icon.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import InterruptArea from '../Voice/InterruptArea.jsx';
import { PHASE_LABELS } from '../Voice/phaseLabels.js';
import SpokenReply from '../Voice/SpokenReply.jsx';
import Waveform from '../Voice/Waveform.jsx';

const MAX_HEIGHT_SHARE = 0.32;

function describePhase({ phase, isRecording, isGuiding }) {
  if (phase === 'paused' || phase === 'ended') {
    return { ...PHASE_LABELS[phase], hint: 'Camera and microphone are off' };
  }
  return phase === 'listening'
    ? {
        icon: 'eye-outline',
        label: isGuiding ? 'Looking' : 'Watching',
        hint: isRecording ? 'Ask about what you see' : 'The microphone is off',
      }
    : PHASE_LABELS[phase];
}

/** The current guidance, large enough to read at arm's length over the preview. */
const LiveCaption = ({ session }) => {
  const { question, reply, isRecording, subscribeToLevels } = session;
  const { icon, label, hint } = describePhase(session);
  const { height, isCompact } = useLayout();
  const textProps = {
    variant: isCompact ? 'title' : 'display',
    color: 'white',
  };
  return (
    <View style={tw`rounded-3xl bg-black/80 overflow-hidden`}>
      <View style={tw`flex-row items-center gap-2 px-4 pt-3 pb-2 min-h-13`}>
        <Icon name={icon} color="white" />
        <AppText testID="session-phase" variant="strong" color="white">
          {label}
        </AppText>
        <AppText variant="caption" color="white" style={tw`flex-1`}>
          {hint}
        </AppText>
        {isRecording && (
          <Waveform
            subscribeToLevels={subscribeToLevels}
            levelCount={10}
            style={tw`w-10 h-8`}
          />
        )}
      </View>
      <ScrollView
        key={reply?.replyToId ?? reply?.id}
        tabIndex={0}
        style={{ maxHeight: height * MAX_HEIGHT_SHARE }}
      >
        <InterruptArea session={session} style={tw`px-4 pb-4`}>
          {reply ? (
            <SpokenReply reply={reply} {...textProps} />
          ) : (
            <AppText {...textProps}>
              {question
                ? `“${question.text}”`
                : 'Point the camera at the part or the display.'}
            </AppText>
          )}
        </InterruptArea>
      </ScrollView>
    </View>
  );
};

export default LiveCaption;
