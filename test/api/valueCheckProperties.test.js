import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { composeReply } from '../../server/assistant/composeReply.js';
import { createValueCheck } from '../../server/assistant/valueCheck/valueCheck.js';

fc.configureGlobal({ seed: 20270107, numRuns: 300 });

// Spellings of one unit, then another unit of the same dimension and the conversion to it.
const UNITS = [
  {
    spellings: [' psi', 'PSI', ' psig'],
    otherUnit: ' kPa',
    convert: value => value * 6.894757,
  },
  {
    spellings: ['°F', ' °F', ' degrees Fahrenheit', 'F'],
    otherUnit: '°C',
    convert: value => (value - 32) / 1.8,
  },
  {
    spellings: ['"', ' in.', ' inches', '-inch'],
    otherUnit: ' mm',
    convert: value => value * 25.4,
  },
  {
    spellings: [' ft-lb', ' lb-ft', ' foot-pounds'],
    otherUnit: ' N·m',
    convert: value => value * 1.355818,
  },
  {
    spellings: [' A', 'A', ' amps'],
    otherUnit: ' mA',
    convert: value => value * 1000,
  },
  {
    spellings: [' in. w.c.', '" WC', ' inches of water'],
    otherUnit: ' Pa',
    convert: value => value * 249.089,
  },
];

const NUMBER_FORMATS = [
  String,
  value => value.toLocaleString('en-US'),
  value => value.toFixed(2),
  value => `**${value}**`,
];

const magnitudes = fc
  .integer({ min: 2, max: 99_999 })
  .map(tenths => tenths / 10);
const units = fc.constantFrom(...UNITS);
const formatters = fc.tuple(fc.constantFrom(...NUMBER_FORMATS), fc.nat()).map(
  ([formatNumber, index]) =>
    (magnitude, { spellings }) =>
      formatNumber(magnitude) + spellings[index % spellings.length],
);

const buildSentence = value => `Hold the setting at ${value} during the test`;
const isVerified = (replyValue, manualValue) =>
  createValueCheck().checkText(buildSentence(replyValue), [
    { text: buildSentence(manualValue) },
  ]).isVerified;

it('accepts every spelling of a value in the manual', () => {
  fc.assert(
    fc.property(
      magnitudes,
      units,
      formatters,
      formatters,
      (magnitude, unit, formatReply, formatManual) =>
        isVerified(formatReply(magnitude, unit), formatManual(magnitude, unit)),
    ),
  );
});

it('rejects an altered magnitude or sign', () => {
  const alterations = fc.constantFrom(
    value => -value,
    value => value * 10,
    value => value / 10,
    value => value + 0.1,
    value => value + 1,
  );
  fc.assert(
    fc.property(
      magnitudes,
      units,
      formatters,
      alterations,
      (magnitude, unit, format, alter) =>
        !isVerified(
          format(Number(alter(magnitude).toFixed(2)), unit),
          format(magnitude, unit),
        ),
    ),
  );
});

it('accepts a conversion, and rejects a wrong one or a swapped unit', () => {
  fc.assert(
    fc.property(magnitudes, units, formatters, (magnitude, unit, format) => {
      const checkMagnitude = value =>
        isVerified(value.toFixed(2) + unit.otherUnit, format(magnitude, unit));
      const converted = unit.convert(magnitude);
      return (
        checkMagnitude(converted) &&
        !checkMagnitude(converted + 1) &&
        !checkMagnitude(magnitude)
      );
    }),
  );
});

it('rejects a part number with one altered digit', () => {
  const partNumbers = fc.stringMatching(
    /^([A-Z]{2,4}-?[1-9]\d{2,4}[A-Z]{0,2}(-\d{3})?|[1-9]\d{7}|[1-9]\d-\d{5}-\d\d)$/,
  );
  fc.assert(
    fc.property(partNumbers, fc.nat(), (partNumber, offset) => {
      const digits = [...partNumber.matchAll(/\d/g)];
      const { index } = digits[offset % digits.length];
      const altered = [...partNumber]
        .with(index, (Number(partNumber[index]) + 1) % 10)
        .join('');
      return (
        isVerified(partNumber, partNumber) && !isVerified(altered, partNumber)
      );
    }),
  );
});

it('accepts any text as a quotation of itself', () => {
  const fragments = fc.constantFrom(
    ...'0 1 25 000 . , - / ± ½ " ° E A in psi code half one hundred and a to ( ) x'.split(
      ' ',
    ),
    ' ',
    ' ',
    ' ',
  );
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string({ unit: fragments, maxLength: 20, size: 'max' }),
        fc.string({ unit: 'grapheme' }),
      ),
      text =>
        createValueCheck().checkText(text, [{ text }]).unverifiedValues
          .length === 0,
    ),
    { numRuns: 3000 },
  );
});

it('never releases an altered value, wherever the stream is split', async () => {
  const chunkLengths = fc.array(fc.integer({ min: 1, max: 12 }), {
    minLength: 1,
  });
  await fc.assert(
    fc.asyncProperty(
      magnitudes,
      units,
      formatters,
      chunkLengths,
      fc.boolean(),
      async (magnitude, unit, format, lengths, isCited) => {
        const text = `Open the service valve. ${buildSentence(format(magnitude, unit))}.`;
        const alteredSentence = buildSentence(format(magnitude + 1, unit));
        async function* streamAnswer() {
          yield { kind: 'answer' };
          const characters = [
            ...`Open the service valve [1]. ${alteredSentence}${isCited ? ' [1]' : ''}. Done.`,
          ];
          for (let index = 0; characters.length > 0; index++) {
            yield {
              text: characters
                .splice(0, lengths[index % lengths.length])
                .join(''),
            };
          }
        }
        const deltas = [];
        for await (const event of composeReply({
          streamAnswer,
          passages: [{ text, excerpt: text }],
          valueCheck: createValueCheck(),
          hasManual: true,
        })) {
          deltas.push(event.text);
        }
        const [first, quote, ...others] = deltas;
        assert.equal(first, 'Open the service valve [1].');
        assert.match(quote, /^\n\nThis is the closest passage in the manual/);
        assert.deepEqual(others, []);
      },
    ),
  );
});
