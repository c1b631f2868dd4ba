import { groupBy } from '@sightglass/domain/groupBy';
import {
  findCodeTerms,
  findLeadingCodeTerms,
} from '@sightglass/domain/manuals/faultCodes';
import { findPhrases } from '@sightglass/domain/manuals/vocabulary';
import {
  isStopWord,
  normalizeText,
  splitWords,
  stemWord,
} from '@sightglass/domain/manuals/words';
import { LRUCache } from 'lru-cache';
import { rateChunkIntents, rateTroubleshootingPage } from './chunkIntents.js';

const FAULT_TABLE_WORDS =
  /\b(codes?|faults?|errors?|alarms?|flash(es)?|blinks?|malfunction|lockout)\b/i;

const stemCache = new LRUCache({ max: 50_000, memoMethod: stemWord });

/** Returns `[term, lineOffset]` pairs. Phrases and hyphenated words may span lines. */
function extractTerms(text) {
  const lines = normalizeText(text)
    .replace(/([a-z]{2})-\n([a-z]+)/g, '$1-$2\n')
    .split('\n');
  const stems = [];
  const lineOffsets = [];
  const terms = [];
  lines.forEach((line, offset) => {
    for (const word of splitWords(line)) {
      stems.push(stemCache.memo(word));
      lineOffsets.push(offset);
    }
    const joinedWords = (line.match(/\b[a-z]+-[a-z]+\b/g) ?? []).map(word =>
      stemCache.memo(word.replace('-', '')),
    );
    [...joinedWords, ...findCodeTerms(line)].forEach(term =>
      terms.push([term, offset]),
    );
  });
  stems.forEach(
    (stem, index) => isStopWord(stem) || terms.push([stem, lineOffsets[index]]),
  );
  return terms.concat(
    findPhrases(stems).map(({ term, start }) => [term, lineOffsets[start]]),
  );
}

const titleTermCache = new LRUCache({
  max: 1000,
  memoMethod: title => extractTerms(title).map(([term]) => term),
});

const listTitleTerms = titles => [
  ...new Set(titles.flatMap(title => titleTermCache.memo(title))),
];

function addPostings(postings, terms, id) {
  for (const term of terms) {
    if (!postings.has(term)) {
      postings.set(term, []);
    }
    postings.get(term).push(id);
  }
}

/** Adds the terms of a citable chunk to `index`, and returns their count. */
function indexChunk(
  { postings, headings, chunks, lineCount },
  chunk,
  isOnFaultPage,
) {
  const chunkId = chunks.length;
  const terms = extractTerms(chunk.text);
  terms.forEach(([term, offset]) =>
    addPostings(postings.lines, [term], lineCount + offset),
  );
  if (isOnFaultPage) {
    chunk.text.split('\n').forEach((line, offset) => {
      const codeTerms = findLeadingCodeTerms(line);
      addPostings(postings.lines, codeTerms, lineCount + offset);
      addPostings(postings.codeRows, codeTerms, lineCount + offset);
    });
  }
  addPostings(postings.titles, listTitleTerms([chunk.sectionTitle]), chunkId);
  addPostings(postings.contexts, listTitleTerms(chunk.context), chunkId);
  for (const heading of chunk.headings) {
    const headingTerms = listTitleTerms([heading.replace(/^[\d.]+ /, '')]);
    addPostings(postings.headings, headingTerms, headings.length);
    headings.push({ chunkId, termCount: headingTerms.length });
  }
  return terms.length;
}

/** Returns the JSON text that `loadManualIndex` reads; that function documents the format. */
export function serializeIndex(chunks, outline) {
  const postings = {
    lines: new Map(),
    codeRows: new Map(),
    titles: new Map(),
    contexts: new Map(),
    headings: new Map(),
  };
  const index = { pages: {}, chunks: [], headings: [], lineCount: 0, postings };
  for (const [page, pageChunks] of groupBy(chunks, chunk => chunk.page)) {
    const citableChunks = pageChunks.filter(chunk => chunk.isCitable);
    const isFaultPage = citableChunks.some(({ sectionTitle, text }) =>
      FAULT_TABLE_WORDS.test(`${sectionTitle} ${text}`),
    );
    let pageTermCount = 0;
    for (const chunk of pageChunks) {
      const { headings, context, ...storedFields } = chunk;
      const termCount = chunk.isCitable
        ? indexChunk(index, chunk, isFaultPage)
        : 0;
      index.chunks.push({
        ...storedFields,
        ...(chunk.isCitable && {
          intents: rateChunkIntents(chunk),
          hasHeading: headings.length > 0,
        }),
        firstLine: index.lineCount,
        termCount,
      });
      index.lineCount += chunk.boxes.length / 4;
      pageTermCount += termCount;
    }
    if (pageTermCount > 0) {
      index.pages[page] = {
        termCount: pageTermCount,
        troubleshooting: rateTroubleshootingPage(citableChunks, pageTermCount),
      };
    }
  }
  return JSON.stringify({
    ...index,
    outline,
    postings: Object.entries(postings).map(([field, idsByTerm]) => [
      field,
      [...idsByTerm],
    ]),
  });
}
