import { listWords } from './listWords.js';

const FILLER_PATTERN =
  /^(?:ok|okay|all|right|alright|and|please|now|uh|um|yeah|yes|go|to|the|that|this|it|is|i|am|step|one|thanks|i'm|it's|that's|step's)$/;

const PATTERN_BY_COMMAND = {
  next: /^(?:next|skip|continue)$/,
  repeat: /^(?:repeat|(?:say |read )?again)$/,
  back: /^(?:back|previous)$/,
  done: /^(?:done|finished|completed?)(?: next)?$/,
};

export const PLAN_COMMANDS = Object.keys(PATTERN_BY_COMMAND);

/** Returns the command that is the whole of `transcript`, or null: "not done" and "is it done?" tick nothing. */
export function parsePlanCommand(transcript) {
  const words = listWords(transcript);
  const phrase = [...new Set(words)]
    .filter(word => !FILLER_PATTERN.test(word))
    .join(' ');
  const command = PLAN_COMMANDS.find(name =>
    PATTERN_BY_COMMAND[name].test(phrase),
  );
  // "Step one done" may mean another step than the current one.
  const isAmbiguous = /\?|^\W*(?:is|am)\b|\bstep one\b/i.test(transcript);
  return !command || (command === 'done' && isAmbiguous) ? null : command;
}
