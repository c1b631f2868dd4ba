import { memo } from 'react';
import { useSelector } from 'react-redux';
import { selectReplyRequest } from '../../store/replyRequestsSlice.js';
import MissingReply from './MissingReply.jsx';
import QuestionBubble from './QuestionBubble.jsx';
import ReplyActions from './ReplyActions.jsx';
import ReplyCard from './ReplyCard.jsx';
import StreamingReply from './StreamingReply.jsx';

/** A question and its reply. Live guidance has no question. */
const ChatTurn = ({ question, reply: storedReply }) => {
  const request = useSelector(state => {
    const latestRequest = question && selectReplyRequest(state, question.jobId);
    return latestRequest && latestRequest.questionId === question.id
      ? latestRequest
      : null;
  });
  // A finished request holds its reply until the SQLite query has refreshed.
  const reply = storedReply ?? request?.reply;
  const UnfinishedReply = request?.isActive ? StreamingReply : MissingReply;
  return (
    <>
      {question && <QuestionBubble message={question} />}
      {reply ? (
        <ReplyCard testID="reply" reply={reply}>
          <ReplyActions message={reply} />
        </ReplyCard>
      ) : (
        <UnfinishedReply request={request} question={question} />
      )}
    </>
  );
};

export default memo(ChatTurn);
