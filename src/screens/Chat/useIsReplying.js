import { useSelector } from 'react-redux';
import { selectReplyRequest } from '../../store/replyRequestsSlice.js';

export const useIsReplying = jobId =>
  useSelector(state => selectReplyRequest(state, jobId)?.isActive ?? false);
