import { findCodeTerms } from './faultCodes.js';

const SYMPTOM_WORDING =
  /\b(why|wrong|means?|caus\w+|keeps?|too|not|no|never|nothing|wont|cant|doesnt|isnt|stuck|dead|fault|error|alarm|code|\w+ing (up|out|off|down)|trips|tripp\w+|leak(s|ing)|nois\w+|overheat\w*|cycl(es|ing))\b/;
const PROCEDURE_WORDING =
  /\bhow (do|to|can|would|should)\b|\b(steps|procedure|walk me|need to)\b|^(replac|remov|install|clean|adjust|test|chang|calibrat)(e|ing)?\b/;
const SPECIFICATION_WORDING =
  /\b(what|whats|which|where|how|should|can i|max|maximum|min|minimum|specs?|size|rating|torque|clearances?|factory|diagrams?|schematics?|chart|table|list|dimensions|location|part number)\b/;
const MAX_KEYWORD_COUNT = 3;

/** Classifies normalized text as 'procedure', 'symptom' or 'specification', or as null for a few keywords. */
export function classifyIntent(text) {
  if (PROCEDURE_WORDING.test(text)) {
    return 'procedure';
  }
  if (SYMPTOM_WORDING.test(text)) {
    return 'symptom';
  }
  if (SPECIFICATION_WORDING.test(text)) {
    return 'specification';
  }
  return text.trim().split(/\s+/).length > MAX_KEYWORD_COUNT ||
    findCodeTerms(text).length > 0
    ? 'symptom'
    : null;
}
