import { listCitedNumbers, removeMarkers } from './citations.js';
import { findRestatedSpan } from './findRestatedSpan.js';
import { splitSentences } from './splitSentences.js';

const LABEL_PATTERN = /^\s*(?:#+ .*|\*\*[^*.!\d]+\*\*|.*:\**)$/;

// An answer with this many sentences and no citation is rejected before the model reaches its token limit.
const MAX_UNCITED_SENTENCE_COUNT = 4;

function isPassageCopy(sentence, { text, sectionTitle }) {
  const { sentences, remainder } = splitSentences(text);
  return findRestatedSpan(
    sentence.replace(/^\s*\d+[.)] /, ''),
    [...sentences, remainder].map(passageSentence => ({
      text: passageSentence,
    })),
    sectionTitle,
  )?.isCopy;
}

/**
 * Decides which sentences of a grounded answer may be released. A sentence without a marker is held while the reply
 * cites nothing, while it is only a label, or until a later sentence cites the passage that states its values. One that
 * copies a passage gets that passage's marker instead.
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

  const findCitingRejection = (sentence, citedPassages) =>
    findRejection(
      heldSentences,
      [...citedPassages, ...draft.citedPassages],
      false,
    ) ?? findRejection([sentence], citedPassages, true);

  const releaseWithHeldSentences = sentence => ({
    released: [...heldSentences.splice(0), sentence],
  });

  function addUnmarkedSentence(sentence) {
    if (!LABEL_PATTERN.test(sentence)) {
      if (
        !draft.isEmpty() &&
        !findRejection([...heldSentences, sentence], draft.citedPassages, false)
      ) {
        return releaseWithHeldSentences(sentence);
      }
      const copiedIndex = passages.findIndex(
        passage =>
          isPassageCopy(sentence, passage) &&
          !findCitingRejection(sentence, [passage]),
      );
      if (copiedIndex >= 0) {
        return releaseWithHeldSentences(`${sentence} [${copiedIndex + 1}]`);
      }
    }
    heldSentences.push(sentence);
    const uncitedCount = heldSentences.filter(
      held => !LABEL_PATTERN.test(held),
    ).length;
    return draft.isEmpty() && uncitedCount >= MAX_UNCITED_SENTENCE_COUNT
      ? rejectAsUncited(heldSentences[0])
      : { released: [] };
  }

  return {
    addSentence(sentence) {
      const citedPassages = listCitedNumbers(sentence).map(
        number => passages[number - 1],
      );
      if (citedPassages.includes(undefined)) {
        return rejectAsUncited(sentence);
      }
      if (citedPassages.length === 0) {
        return addUnmarkedSentence(sentence);
      }
      if (
        draft.isEmpty() &&
        !/[\p{L}\d]/u.test(removeMarkers(heldSentences.join('') + sentence))
      ) {
        return { released: [] };
      }
      const rejection = findCitingRejection(sentence, citedPassages);
      return rejection ? { rejection } : releaseWithHeldSentences(sentence);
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
