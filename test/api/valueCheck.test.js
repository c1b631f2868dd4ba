import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createValueCheck } from '../../server/assistant/valueCheck/valueCheck.js';

/** Defines one test per sentence against the passage `text`. */
function describeCases(
  name,
  { text, accepted = [], rejected = [], ...sources },
) {
  describe(name, () => {
    for (const sentence of [...accepted, ...rejected]) {
      const isExpectedToPass = accepted.includes(sentence);
      it(`${isExpectedToPass ? 'accepts' : 'rejects'}: ${sentence}`, () => {
        const { isVerified, unverifiedValues } = createValueCheck(
          sources,
        ).checkText(sentence, [{ text }]);
        assert.equal(
          isVerified,
          isExpectedToPass,
          `unverifiedValues=${unverifiedValues}`,
        );
      });
    }
  });
}

describeCases('fractions and inch marks', {
  text: 'Leave a 1/2 in. gap, 3.5" of lead, a 1-1/4 inch drain and a 3/16" spark gap. Close it ¾ turn.',
  accepted: [
    '0.5 in.',
    '.5"',
    '½ inch',
    'half an inch',
    '3.5 in.',
    '3½ inches',
    '3 1/2”',
    '1.25 in',
    '1 1/4-inch',
    '0.19 in',
    'three quarters of a turn',
    'one and a quarter inches',
  ],
  rejected: [
    '1/4 in.',
    '1 in.',
    '2 in.',
    '5 in.',
    '35"',
    '3.5 mm',
    '3.5 ft',
    '0.2 in',
    'a quarter turn',
    '11/4 inch',
  ],
});

describeCases('ranges and lists', {
  text: 'Suction: 118–135 psig. Discharge: 310 to 390 psig. Supply 208/230 V. Capacitor 45 ± 3 µF.',
  accepted: [
    '118 to 135 psig',
    'between 118 and 135 psi',
    '118 -135 PSIG',
    '**118**-**135** psig',
    '310 psig',
    '208 V',
    '230 volts',
    '208-230 VAC',
    '45 uF',
    '45 MFD',
  ],
  rejected: [
    '118–145 psig',
    '108 to 135 psig',
    '118 to 390 psig',
    '135 psia',
    '135 V',
    '240 V',
    '126 psig',
    '118 bar',
  ],
});

describeCases('signs', {
  text: 'Lockout below −20°F. Restart at 35 °F. Draft: -0.25 in. w.c.',
  accepted: [
    '-20°F',
    '–20 °F',
    'minus 20 degrees',
    'minus twenty degrees Fahrenheit',
    '20 degrees below zero',
    '- 35°F',
    '+35℉',
    '-.25" WC',
    '-29°C',
  ],
  rejected: [
    '20°F',
    '-35°F',
    '-20°C',
    '0.25 in. w.c.',
    '-0.25 psi',
    'negative 35 degrees',
  ],
});

describeCases('digit separators', {
  text: 'Input 115,000 BTU/h. Sensor 10 000 ohms. Motor 1 450 rpm. Precharge 1,5 bar. Airflow 1200-1400 cfm.',
  accepted: [
    '115000 Btuh',
    '115 MBH',
    '10,000 Ω',
    '10 kΩ',
    '10k ohms',
    '1450 RPM',
    '1.5 bar',
    '1,200 to 1,400 CFM',
  ],
  rejected: [
    '115 BTU/h',
    '11,500 BTU/h',
    '10 ohms',
    '10 MΩ',
    '15 bar',
    '5 bar',
    '1,500 bar',
  ],
});

describeCases('number words', {
  text: 'Wait five minutes. Use a 25 A fuse on the 120 V circuit. The lamp flashes 7 times. Set 3.5 psi.',
  accepted: [
    '5 min',
    '300 seconds',
    'twenty-five amps',
    'one hundred and twenty volts',
    'seven flashes',
    'three point five psi',
    'Use one of the two fuses.',
  ],
  rejected: [
    'fifteen minutes',
    'two minutes',
    'five seconds',
    'twenty amps',
    'two hundred twenty volts',
    'six blinks',
    'three to five minutes',
    'Use a fuse of forty.',
  ],
});

describeCases('conversions', {
  text: 'Tighten to 35 ft-lb. Limit 140°F. Relief 150 psi. Charge 8 lb. Flame 0.5 µA. Control 24 VAC.',
  accepted: [
    '47 N·m',
    '47.5 Nm',
    '35 lb-ft',
    '420 in-lbs',
    '60°C',
    '10.3 bar',
    '1,034 kPa',
    '3.6 kg',
    '128 oz',
    '0.5 microamps',
    '24 V',
  ],
  rejected: [
    '35 in-lb',
    '35 Nm',
    '50 Nm',
    '48 Nm',
    '35 lb',
    '62°C',
    '140°C',
    '11 bar',
    '4 kg',
    '8 psi',
    '0.5 mA',
    '24 VDC',
  ],
});

describeCases('units in table headers', {
  text: 'Ambient (°F) Resistance (kΩ)\n-10 118.1\n50 19.9\n77 10.0\nOil charge, oz 42 56\nFuse (A) 30 45\nPower supply 460-3-60',
  accepted: [
    '10 kΩ at 77°F',
    '19,900 ohms',
    '-10°F',
    '25°C',
    '56 oz',
    '45 amps',
    '460 V',
    'three-phase',
    '60 Hz',
  ],
  rejected: [
    '77 kΩ',
    '19.9°F',
    '10°F',
    '77 psi',
    '42 A',
    '30 oz',
    '60 V',
    'single-phase',
  ],
});

describeCases('fault codes and part numbers', {
  text: 'E-01 open sensor\nCode 33 limit circuit\nError dF defrost\nOrder CAP-4505-440, 326100-401 or 96455092 for R-410A. Test L1-L2 at 14 V.',
  accepted: [
    'E1',
    'e01',
    '"E-01"',
    'code 33',
    'code thirty-three',
    'error dF',
    'CAP-4505-440',
    'CAP4505440',
    '326100-401',
    '96455092',
    'R410A',
    'L1 and L2',
  ],
  rejected: [
    'E2',
    'E10',
    'F1',
    'code 34',
    'code 14',
    'error LF',
    'CAP-4505-370',
    'CAP-4505',
    '326100-402',
    '96455093',
    'R-22',
    'L3',
    '48ZX100',
  ],
});

describeCases('rows of one page', {
  text: 'The high pressure switch opens at 610 psig.\nThe low pressure switch opens at 50 psig.\nE1 Supply sensor open\nE2 Flame rollout tripped\nInspect the burners.',
  accepted: [
    'The low pressure switch opens at 50 psig.',
    'The pressure switches open at 50 psig and 610 psig.',
    'E2 means flame rollout.',
    'For E2, inspect the burners.',
    '2. Inspect the burners.',
  ],
  rejected: [
    'The low pressure switch opens at 610 psig.',
    'E1 means flame rollout.',
    'Replace the reversing valve solenoid.',
    'The switch opens at 75.',
  ],
});

describeCases('values that the technician supplied', {
  text: 'Manifold pressure is 3.5 in. w.c. The control circuit uses 24 V. E1 is an open sensor.',
  nameplate: 'model: RT-48C\nvoltage: 208/230\ncharge: 8.5 lb',
  suppliedTexts: [
    'manifold reads 2.9, it shows E5',
    'return is 75F and supply is 62F',
    'is the torque 50 ft-lb?',
  ],
  accepted: [
    'You measured 2.9 in. w.c., but manifold pressure should be 3.5 in. w.c.',
    'A manifold pressure of 2.9 in. w.c. is too low.',
    'Your 2.9 in. w.c. is 0.6 in. w.c. below the manifold pressure.',
    'Raise the manifold pressure by 0.6 in. w.c.',
    'With a 13°F drop, test the sensor.',
    'The RT-48C control circuit uses 24 V.',
    'The nameplate gives 230 V; the control circuit uses 24 V.',
  ],
  rejected: [
    'Manifold pressure should be 2.9 in. w.c.',
    'Your manifold pressure should be 2.9 in. w.c.',
    'Set the manifold pressure to 2.9 in. w.c.',
    'Manifold pressure is 2.9 in. w.c.',
    'Manifold pressure is 0.6 in. w.c.',
    'Raise the manifold pressure by 0.8 in. w.c.',
    'The manifold torque is 50 ft-lb.',
    'E5 is an open sensor.',
    'The control circuit uses 230 V.',
    'The RT-60C control circuit uses 24 V.',
  ],
});

describeCases('differences within a page', {
  text: 'The pump starts at 30 psi and stops at 50 psi. Tank 28 psi. Relief 75 psi.',
  accepted: [
    'The pump differential is 20 psi.',
    'The pump stops at 50 psi, 20 psi above its 30 psi start.',
  ],
  rejected: [
    'The pump starts at 20 psi.',
    'The pump stops 45 psi higher.',
    'The pump differential should be 22 psi.',
  ],
});

it('names each unverified value as it is written', () => {
  assert.deepEqual(
    createValueCheck().checkText('Fit **ZX-9** at 24 V and -5 psi.', [
      { text: 'Fit it at 24 V.' },
    ]),
    {
      isVerified: false,
      unverifiedValues: ['ZX-9', '-5 psi'],
    },
  );
});
