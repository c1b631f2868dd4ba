import { createAction, createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { getAiErrorMessage } from '../services/apiError.js';
import { streamReply } from '../services/chatStream.js';

const abortByQuestionId = new Map();

const receiveEvent = createAction('replyRequests/receiveEvent');

const runReplyRequest = createAsyncThunk(
  'replyRequests/run',
  async (
    question,
    { dispatch, signal, rejectWithValue, extra: { apiClient, syncEngine } },
  ) => {
    const onEvent = (name, data) =>
      !signal.aborted &&
      dispatch(receiveEvent({ jobId: question.jobId, name, data }));
    try {
      await syncEngine.flushJob(question.jobId);
      await Promise.all(
        question.photoIds.map(id => syncEngine.flushRecord('photos', id)),
      );
      onEvent('sent');
      const reply = await streamReply(apiClient, {
        messageId: question.id,
        signal,
        onEvent,
      });
      await syncEngine.writes.storeServerRecord('messages', reply);
      return reply;
    } catch (error) {
      return rejectWithValue(getAiErrorMessage(error));
    }
  },
  {
    condition: ({ jobId }, { getState }) =>
      !selectReplyRequest(getState(), jobId)?.isActive,
  },
);

/** Requests and stores the reply to a saved question. The request continues when the user leaves the chat. */
export const requestReply = question => dispatch => {
  if (!abortByQuestionId.has(question.id)) {
    const request = dispatch(runReplyRequest(question));
    abortByQuestionId.set(question.id, request.abort);
    request.finally(() => abortByQuestionId.delete(question.id));
  }
};

export const stopReply = jobId => (dispatch, getState) =>
  abortByQuestionId.get(selectReplyRequest(getState(), jobId).questionId)?.();

const EVENT_REDUCERS = {
  sent: () => ({ stage: 'searching' }),
  passages: (request, { items }) => ({ stage: 'writing', passages: items }),
  delta: (request, { text, citations, grounded = request.grounded }) => ({
    text: request.text + text,
    citations: [...request.citations, ...citations],
    grounded,
  }),
};

/** Holds each job's latest reply request: its stage, the text so far and how it ended. */
export const replyRequestsSlice = createSlice({
  name: 'replyRequests',
  initialState: {},
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(
        runReplyRequest.pending,
        (state, { meta: { arg: question } }) => {
          state[question.jobId] = {
            questionId: question.id,
            isActive: true,
            stage: 'sending',
            passages: [],
            text: '',
            citations: [],
          };
        },
      )
      .addCase(receiveEvent, (state, { payload: { jobId, name, data } }) => {
        Object.assign(state[jobId], EVENT_REDUCERS[name]?.(state[jobId], data));
      })
      .addCase(runReplyRequest.fulfilled, (state, { meta, payload }) => {
        Object.assign(state[meta.arg.jobId], {
          isActive: false,
          reply: payload,
        });
      })
      .addCase(runReplyRequest.rejected, (state, { meta, payload }) => {
        Object.assign(state[meta.arg.jobId], {
          isActive: false,
          stage: meta.aborted ? 'stopped' : 'failed',
          errorMessage: payload,
        });
      }),
  selectors: { selectReplyRequest: (state, jobId) => state[jobId] },
});

export const { selectReplyRequest } = replyRequestsSlice.selectors;
