import { listCitedNumbers, removeMarkers } from './citations.js';

const LABEL_PATTERN = /^\s*(?:#+ .*|\*\*[^*.!\d]+\*\*|.*:\**)$/;

/**
 * Decides which sentences of a grounded answer may be released. A sentence without a marker is held while the reply
 * cites nothing, while it is only a label, or until a later sentence cites the passage that states its values.
 * Both methods return `{released: string[]}` or `{rejection: {rejectedText, unverifiedValues, passage}}`, where
 * `passage` is the cited passage if the rejected text is about it.
 */
export function createSentenceVerifier({ passages, valueCheck, draft }) {
  const heldSentences = [];

  function findRejection(sentences, citedPassages, isCiting) {
    for (const sentence of sentences) {
      const { isVerified, isOnSubject, unverifiedValues } =
        valueCheck.checkText(removeMarkers(sentence), citedPassages, {
          isCiting,
        });
      if (!isVerified) {
        return {
          rejectedText: sentence.trim(),
          unverifiedValues,
          passage: isOnSubject ? citedPassages[0] : null,
        };
      }
    }
    return null;
  }

  const rejectAsUncited = text => ({
    rejection: { rejectedText: text.trim(), unverifiedValues: [] },
  });

  return {
    addSentence(sentence) {
      const citedPassages = listCitedNumbers(sentence).map(
        number => passages[number - 1],
      );
      if (citedPassages.includes(undefined)) {
        return rejectAsUncited(sentence);
      }
      if (citedPassages.length === 0) {
        heldSentences.push(sentence);
        const isHeld =
          draft.isEmpty() ||
          LABEL_PATTERN.test(sentence) ||
          findRejection(heldSentences, draft.citedPassages, false);
        return { released: isHeld ? [] : heldSentences.splice(0) };
      }
      if (
        draft.isEmpty() &&
        !/[\p{L}\d]/u.test(removeMarkers(heldSentences.join('') + sentence))
      ) {
        return { released: [] };
      }
      const rejection =
        findRejection(
          heldSentences,
          [...citedPassages, ...draft.citedPassages],
          false,
        ) ?? findRejection([sentence], citedPassages, true);
      return rejection
        ? { rejection }
        : { released: [...heldSentences.splice(0), sentence] };
    },

    /** Call at the end of the model's output. A label that nothing followed is dropped. */
    finish() {
      if (draft.isEmpty()) {
        return rejectAsUncited(heldSentences[0] ?? '');
      }
      const rejection = findRejection(
        heldSentences,
        draft.citedPassages,
        false,
      );
      return rejection ? { rejection } : { released: [] };
    },
  };
}
