import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createValueCheck } from '../../server/assistant/valueCheck/valueCheck.js';
import { describeValueCases } from '../support/describeValueCases.js';

describeValueCases('rows of one page', {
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

describeValueCases('values that the technician supplied', {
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

describeValueCases('labels, compound weights and verdicts', {
  text: 'The switch opens 610 psig, closes 420 psig.\nSuction 110 to 130 psig. Charge 7 lb 8 oz. Wait 5 minutes at 24\nVAC.',
  suppliedTexts: ['suction was 95 psi, now 120 psi'],
  accepted: [
    'It closes at 420 psig.',
    '7.5 lb',
    '24 VAC',
    'Your 120 psi is within range.',
    'Your suction was 95 psi.',
  ],
  rejected: [
    'It opens at 420 psig.',
    '8 lb 7 oz',
    'Wait an hour.',
    'Wait 5 cycles.',
    'Your 95 psi is within range.',
  ],
});

describeValueCases('prohibitions, limits and directions', {
  text: 'Do not bypass the\nrollout switch. The maximum inlet pressure is 13 in. w.c. Keep the oil temperature above 40°F. Leave at least 36 in. of clearance. Turn the screw clockwise to increase the flow.',
  suppliedTexts: ['oil is at 30F'],
  accepted: [
    'Never bypass the rollout switch.',
    'Inlet pressure is at most 13 in. w.c.',
    'If the oil temperature is below 40°F, wait.',
    'Your oil temperature of 30°F is below 40°F.',
    'Leave a minimum clearance of 36 in.',
  ],
  rejected: [
    'Bypass the rollout switch.',
    'If it trips, bypass the rollout switch.',
    'The minimum inlet pressure is 13 in. w.c.',
    'Keep the oil temperature below 40°F.',
    'Leave at most 36 in. of clearance.',
    'Turn the screw counter-clockwise to increase the flow.',
    'Do not turn the screw clockwise.',
  ],
});

describeValueCases('differences within a page', {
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
      isOnSubject: true,
      unverifiedValues: ['ZX-9', '-5 psi'],
    },
  );
});
