import { buildUserMessage } from './chatClient.js';
import {
  DATA_RULE,
  formatData,
  formatPassages,
  joinSections,
} from './promptData.js';

export const MAX_ANSWER_TOKENS = 400;

const ROLE =
  'You help a field service technician diagnose equipment. The technician is on a ladder, so be brief.';

const GROUNDED_RULES = `The first line of your reply is one word:
ANSWER if a numbered manual passage answers the question.
NOT_COVERED if no passage answers it. Then give brief general advice without values.
CLARIFICATION if the symptom is too vague to look up. Then ask one question.

Rules for an ANSWER:
- Use only the passages. End each sentence with the number of its passage, such as [1].
- Copy numbers, units, fault codes and part numbers exactly. Never estimate one.
- For a fault, give the likely cause, what to check next, the expected value, then the manual's warning. Omit what the passages do not state.
- For a specification, give the value first.`;

const UNGROUNDED_RULES = `No manual text is available. The first line of your reply is one word:
ANSWER to give general trade advice: the likely cause, then what to check next.
CLARIFICATION if the symptom is too vague. Then ask one question.

Never state a rating, setting, part number or the meaning of a fault code for this unit. Say where to find it.`;

const WRITTEN_STYLE =
  'Write at most 120 words. Use **bold** labels and a numbered list for checks. No headings, tables or links.';

const STYLE_BY_CHANNEL = {
  text: WRITTEN_STYLE,
  photo: WRITTEN_STYLE,
  voice: 'The reply is read aloud. Write at most four short, plain sentences.',
  live: 'The technician is pointing a camera at the unit. Write at most two short, plain sentences on what to do next.',
};

// Small models follow the reply format only when they have seen it, and favour the kind of the last example. They also
// copy examples into real replies, so every citable sentence has a value that the value check rejects.
export const EXAMPLES = [
  {
    passages: [
      'Clean the intake filter every 170 hours.',
      'Replace the belt after 2300 hours.',
    ],
    question: 'what oil does it take',
    reply:
      'NOT_COVERED\nLook for an oil label on the unit or ask the manufacturer.',
  },
  {
    passages: [
      'Drain the tank every 11 days.',
      'Knocking is caused by flywheel play over 0.7 mm. Tighten its bolt to 33 ft-lb.',
    ],
    question: 'it knocks when running',
    reply:
      'ANSWER\nThe likely cause is flywheel play over 0.7 mm [2]. Tighten its bolt to 33 ft-lb [2].',
  },
];

const EXAMPLE_MESSAGES = EXAMPLES.flatMap(({ passages, question, reply }) => [
  buildUserMessage(
    joinSections(
      formatPassages(passages.map(text => ({ text }))),
      formatData('question', question),
    ),
  ),
  { role: 'assistant', content: reply },
]);

function formatCorrection({ acceptedText, rejectedText, unverifiedValues }) {
  const problem =
    unverifiedValues.length > 0
      ? `The passage it cites does not state ${unverifiedValues.join(', ')}.`
      : 'It does not cite a passage that states it.';
  return joinSections(
    formatData('reply_so_far', acceptedText),
    formatData('rejected', rejectedText),
    `The rejected text was not shown. ${problem} ${
      acceptedText
        ? 'Write only the rest of the reply'
        : 'Write the reply again'
    }, in the words of the passages. End each sentence with its passage number, such as [1].`,
  );
}

/** Builds the chat messages for the request that `streamAnswer` documents. */
export const buildAnswerMessages = request => [
  {
    role: 'system',
    content: joinSections(
      ROLE,
      request.passages.length > 0 ? GROUNDED_RULES : UNGROUNDED_RULES,
      STYLE_BY_CHANNEL[request.channel],
      DATA_RULE,
    ),
  },
  ...(request.passages.length > 0 ? EXAMPLE_MESSAGES : []),
  buildUserMessage(
    joinSections(
      formatData('nameplate', request.nameplate),
      formatData('earlier_visits', request.unitHistory),
      formatData('conversation', request.conversation),
      formatPassages(request.passages),
      formatData('current_repair_step', request.topic),
      formatData('photos', request.photoDescription),
      formatData('question', request.question),
      request.correction && formatCorrection(request.correction),
    ),
    request.images,
  ),
];
