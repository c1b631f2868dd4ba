import { useRef } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useDispatch } from 'react-redux';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import CameraDeniedNotice from '../../components/CameraDeniedNotice.jsx';
import IconButton from '../../components/IconButton.jsx';
import Notice from '../../components/Notice.jsx';
import { useJob } from '../../context/JobContext.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { NEEDS_CONNECTION_MESSAGE } from '../../services/apiError.js';
import { stopReply } from '../../store/replyRequestsSlice.js';
import LiveButton from '../Live/LiveButton.jsx';
import VoiceButton from '../Voice/VoiceButton.jsx';
import PhotoButtons from './PhotoButtons.jsx';
import PhotoToggle from './PhotoToggle.jsx';
import QuestionInput from './QuestionInput.jsx';
import UnitSelector from './UnitSelector.jsx';
import { useChatDraft } from './useChatDraft.js';
import { useIsReplying } from './useIsReplying.js';
import { useManualSearchAction } from './useManualSearchAction.js';

const Composer = () => {
  const dispatch = useDispatch();
  const { styles, colors } = useTheme();
  const { job, equipment, selectedUnit } = useJob();
  const inputRef = useRef(null);
  const isOnline = useIsOnline();
  const isReplying = useIsReplying(job.id);
  const { draft, isEmpty, textError, setText, togglePhoto, sendDraft } =
    useChatDraft();
  const searchAction = useManualSearchAction(selectedUnit, draft.text);
  const canSend = isOnline && !isReplying && !isEmpty && !textError;
  const [submitQuestion] = useAsyncAction(async () => {
    if (canSend) {
      Keyboard.dismiss();
      await sendDraft();
    }
  });

  return (
    <View style={tw`w-full max-w-200 self-center shrink px-4 pt-1 pb-3`}>
      {/* The notices give way to the question when the keyboard leaves little height. */}
      <ScrollView keyboardShouldPersistTaps="handled" style={tw`grow-0`}>
        <CameraDeniedNotice style={tw`mb-2`} />
        {!isOnline && !isEmpty && (
          <Notice
            icon="cloud-off-outline"
            title={NEEDS_CONNECTION_MESSAGE}
            message="Your question is kept as a draft."
            action={searchAction}
            style={tw`mb-2`}
          />
        )}
      </ScrollView>
      <View
        style={[
          styles.card,
          tw`p-1.5 gap-1`,
          { borderColor: textError ? colors.danger : colors.inputBorder },
        ]}
      >
        {equipment.length > 1 && <UnitSelector />}
        {draft.photoIds.length > 0 && (
          <View style={tw`flex-row gap-2 p-1.5`}>
            {draft.photoIds.map((id, index) => (
              <PhotoToggle
                key={id}
                photoId={id}
                size={64}
                badgeIcon="close"
                aria-label={`Remove attached photo ${index + 1}`}
                onPress={() => togglePhoto(id)}
              />
            ))}
          </View>
        )}
        <QuestionInput
          ref={inputRef}
          value={draft.text}
          onChangeText={setText}
          onSubmitEditing={submitQuestion}
        />
        {textError && (
          <AppText
            role="alert"
            variant="caption"
            color="error"
            style={tw`px-3`}
          >
            {textError}
          </AppText>
        )}
        <View style={tw`flex-row items-center gap-1`}>
          <PhotoButtons />
          <VoiceButton
            onDenied={() => inputRef.current?.focus()}
            jobId={job.id}
            equipmentId={selectedUnit?.id}
          />
          <LiveButton jobId={job.id} equipmentId={selectedUnit?.id} />
          {isReplying ? (
            <IconButton
              icon="stop"
              label="Stop reply"
              color="card"
              onPress={() => dispatch(stopReply(job.id))}
              style={[tw`ml-auto`, { backgroundColor: colors.text }]}
            />
          ) : (
            <IconButton
              icon="arrow-up"
              label="Send"
              color="white"
              disabled={!canSend}
              onPress={submitQuestion}
              style={[tw`ml-auto`, { backgroundColor: colors.primary }]}
            />
          )}
        </View>
      </View>
    </View>
  );
};

export default Composer;
