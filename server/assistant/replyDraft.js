import { buildCitation, removeMarkers, replaceMarkers } from './citations.js';

const getComparisonKey = sentence =>
  removeMarkers(sentence)
    .toLowerCase()
    .replace(/^\s*(?:\d+[.)]|-) |[\s*]|\.$/g, '');

/** The part of a reply that has been released. It renumbers passage markers to positions in `citations`. */
export function createReplyDraft(passages) {
  const citedPassages = [];
  const sentenceKeys = new Set();
  let modelText = '';
  let text = '';

  function formatMarker(passageNumber) {
    const passage = passages[passageNumber - 1];
    if (!citedPassages.includes(passage)) {
      citedPassages.push(passage);
    }
    return `[${citedPassages.indexOf(passage) + 1}]`;
  }

  return {
    citedPassages,
    isEmpty: () => text === '',
    includesSentence: sentence => sentenceKeys.has(getComparisonKey(sentence)),

    /** The released text with the model's own passage numbers. */
    getModelText: () => modelText.trim(),

    /** Appends `sentence` and returns its delta event, which holds the citations that it adds. */
    append(sentence) {
      const citationCount = citedPassages.length;
      const addedText = replaceMarkers(
        text ? sentence : sentence.trimStart(),
        formatMarker,
      );
      sentenceKeys.add(getComparisonKey(sentence));
      modelText += sentence;
      text += addedText;
      return {
        text: addedText,
        citations: citedPassages.slice(citationCount).map(buildCitation),
      };
    },

    buildReply: kind => ({
      kind,
      text,
      grounded: citedPassages.length > 0,
      citations: citedPassages.map(buildCitation),
    }),
  };
}
