import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import tw from 'twrnc';
import Button from '../../components/Button.jsx';
import Notice from '../../components/Notice.jsx';
import { useJob } from '../../context/JobContext.js';
import { NEEDS_CONNECTION_MESSAGE } from '../../services/apiError.js';
import { requestReply } from '../../store/replyRequestsSlice.js';
import ReplyCard from './ReplyCard.jsx';
import { useIsReplying } from './useIsReplying.js';
import { useManualSearchAction } from './useManualSearchAction.js';

function describeOutcome(request) {
  if (request?.stage === 'failed') {
    return request.errorMessage === NEEDS_CONNECTION_MESSAGE
      ? {
          tone: 'warning',
          icon: 'cloud-off-outline',
          title: request.errorMessage,
        }
      : {
          tone: 'danger',
          icon: 'alert-circle-outline',
          title: request.errorMessage,
        };
  }
  return request
    ? {
        tone: 'neutral',
        icon: 'stop-circle-outline',
        title: 'Stopped before the reply was complete',
      }
    : {
        tone: 'neutral',
        icon: 'message-question-outline',
        title: 'No reply yet',
      };
}

/** Follows a question whose request failed, was stopped or did not run since the app started. */
const MissingReply = ({ request, question }) => {
  const dispatch = useDispatch();
  const isReplying = useIsReplying(question.jobId);
  const unit = useJob().equipment.find(({ id }) => id === question.equipmentId);
  const searchAction = useManualSearchAction(unit, question.text);
  return (
    <>
      {request?.stage === 'stopped' && request.text ? (
        <ReplyCard reply={request} />
      ) : null}
      <Notice {...describeOutcome(request)}>
        <View style={tw`flex-row flex-wrap gap-2 mt-1`}>
          <Button
            label="Try again"
            icon="refresh"
            variant="secondary"
            disabled={isReplying}
            onPress={() => dispatch(requestReply(question))}
          />
          {searchAction && <Button variant="secondary" {...searchAction} />}
        </View>
      </Notice>
    </>
  );
};

export default MissingReply;
