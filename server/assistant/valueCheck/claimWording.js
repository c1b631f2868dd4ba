// These predicates read the words around a value. They keep a number that only the technician supplied, or a computed
// one, from being presented as the manual's specification.

const CLAUSE_BOUNDARY_PATTERN = /[,;] |\b(?:but|while|whereas)\b/i;

const PRESCRIPTION_PATTERN =
  /\b(?:should|must|needs?|expect\w*|require\w*|specif\w*|recommend\w*|target|correct|normal\w*|calls? for|manual|limit|maximum|minimum)\b|\b(?<!you (?:have )?)(?:set|adjust|tighten|torque|charge|raise|lower|increase|reduce)\b.* (?:to|at) /i;
const ATTRIBUTION_PATTERN =
  /\b(?:you(?:'ve|'re| have| are)? (?:\w+ed|\w+ing|read|see|saw|found|got|get|have|said|gave|set)|your (?:reading|measurement|gauge|meter)s?|your(?= (?:\S+ |(?:\S+ ){1,3}(?:is|was|reads|of) )?$)|measured|reported|observed|reading of|nameplate|(?:data|rating) plate|photos?|visits?)\b/gi;
const TRAILING_ATTRIBUTION_PATTERN =
  /^\.?(?: \S+){0,2}? \(?(?:you|reading|measured|(?:on|in|from|per) (?:the|your) (?:nameplate|photo|gauge|meter|display))\b/i;
const EVALUATION_PATTERN =
  /\b(?:is|are|was|seems|looks|reads|runs)(?: \S+){0,4}? (?:low|high|below|above|under|over|outside|out of|lower|higher|less|more|short|weak)\b|\b(?:suggests?|indicates?|means|points? to|exceeds?)\b/i;

const LEADING_DIFFERENCE_PATTERN =
  /\b(?:by|add|remove|recover)(?: about| roughly)? $|\b(?:differen\w+|drop|rise|split|spread|delta|superheat|subcooling|imbalance)\b/i;
const TRAILING_DIFFERENCE_PATTERN =
  /^\.? (?:too |of |\w+ (?=drop|rise|split|differen))?(?:above|below|over|under|high|low|higher|lower|more|less|short|off|apart|warmer|colder|hotter|cooler|past|beyond|outside|differen\w+|drop|rise|split|spread|superheat|subcooling)\b/i;

function getContext({ text }, claim) {
  const [first, last] = [claim, claim.rangePartner ?? claim].sort(
    (left, right) => left.startIndex - right.startIndex,
  );
  const before = text
    .slice(0, first.startIndex)
    .split(CLAUSE_BOUNDARY_PATTERN)
    .at(-1);
  const sinceAttribution = before.split(ATTRIBUTION_PATTERN).at(-1);
  return { before, sinceAttribution, after: text.slice(last.endIndex) };
}

/** "should be 5 psi", "set it to 5 psi" */
export function isPrescribed(sentence, claim) {
  const { sinceAttribution, after } = getContext(sentence, claim);
  return (
    PRESCRIPTION_PATTERN.test(sinceAttribution) &&
    !TRAILING_ATTRIBUTION_PATTERN.test(after)
  );
}

/** "you measured 5 psi", "the 5 psi on the gauge", "5 psi is too low" */
export function isReportedAsObservation(sentence, claim) {
  const { before, sinceAttribution, after } = getContext(sentence, claim);
  return (
    before !== sinceAttribution ||
    TRAILING_ATTRIBUTION_PATTERN.test(after) ||
    EVALUATION_PATTERN.test(after)
  );
}

/** "5 psi too low", "raise it by 5 psi", "a drop of 5 psi" */
export function isWordedAsDifference(sentence, claim) {
  const { before, after } = getContext(sentence, claim);
  return (
    / by $/.test(before) ||
    (!isPrescribed(sentence, claim) &&
      (LEADING_DIFFERENCE_PATTERN.test(before) ||
        TRAILING_DIFFERENCE_PATTERN.test(after)))
  );
}

/** "±5 psi", "within 5 psi", "may vary by 5 psi" */
export const isWordedAsTolerance = ({ text }) =>
  /±|\b(?:within|by|off|either|toleran\w+|accura\w+|var[iy]\w*|deviat\w+|differ\w*|(?:more|less) than)\b/i.test(
    text,
  );

/** "E5 means", "E5: open sensor" */
export const isDefined = (sentence, claim) =>
  /^(?: (?:code|fault|error|alarm))?(?: ?[:=(-]| (?:\w+ly )?(?:is|means|indicates|signals|points|stands|refers|shows)\b)/i.test(
    getContext(sentence, claim).after,
  );

/** "5 psi is within range", "5 psi is fine" */
export const isCalledAcceptable = (sentence, claim) =>
  /^(?: \S+){0,3}? (?:is|are|looks|falls) (?:within|inside|in (?:range|spec)|normal|fine|ok|good|correct|acceptable)\b/i.test(
    getContext(sentence, claim).after,
  );
