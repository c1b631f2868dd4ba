import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createValueCheck } from '../../server/assistant/valueCheck/valueCheck.js';
import { describeValueCases } from '../support/describeValueCases.js';

const listUnverifiedValues = (text, passages) =>
  createValueCheck().checkText(text, passages).unverifiedValues;

describeValueCases('a value under the name of another', {
  text: 'The drain pump runs for 40 seconds after each rinse. If the door stays open for 12 minutes, the cycle is cancelled.\nImpeller nut 18 N·m\nSeal housing bolts 9 N·m\nMotor flange bolts 26 N·m',
  accepted: [
    'Once the rinse ends, expect the drain pump to keep going for about 40 seconds.',
    'Use a torque wrench to bring the seal housing bolts up to 9 N·m.',
    'Torque the impeller nut to 18 N·m and the flange bolts to 26 N·m.',
    'Refit the seal housing, then tighten the impeller nut to 18 N·m.',
    'The drain pump runs 40 seconds within the 12 minute limit.',
  ],
  rejected: [
    'Once the rinse ends, expect the drain pump to keep going for about 12 minutes.',
    'Use a torque wrench to bring the seal housing bolts up to 26 N·m.',
    'Torque the impeller nut to 26 N·m and the flange bolts to 18 N·m.',
  ],
});

describeValueCases('entries of a fault table', {
  text: 'H3 Tank overflow\nClean the float. Test the fill solenoid.\nH4 Boiler probe shorted\nMeasure the probe. Replace the harness.\nU8 Wash arm blocked\nRemove debris.\nAlarm 21 Detergent empty\nAlarm 22 Door latch open\n2 blinks Fan stalled\n6 blinks Heater relay welded',
  accepted: [
    'On this machine H4 usually comes from a shorted boiler probe.',
    'With H3 on the display, begin by cleaning the float.',
    'Something has blocked the wash arm when you get U8.',
    'Alarm 22 appears while the door latch is open.',
    'A welded heater relay shows up as six blinks.',
  ],
  rejected: [
    'On this machine H3 usually comes from a shorted boiler probe.',
    'Clean the float to clear H4.',
    'H4 is an overflow.',
    'Something has blocked the wash arm when you get H4.',
    'Alarm 21 appears while the door latch is open.',
    'A welded heater relay shows up as two blinks.',
  ],
});

describeValueCases('numeric codes without a label', {
  text: '52.1 SUPPLY FAN STALLED\n52.2 SUPPLY FAN OVERSPEED\n57.1 DAMPER JAMMED',
  accepted: ['Code 57.1 is a jammed damper.', 'Code 52 is a supply fan fault.'],
  rejected: [
    'Code 52.2 is a jammed damper.',
    'Code 57 is a supply fan fault.',
    'Code 52.3 is a supply fan fault.',
  ],
});

describeValueCases('rows that a second value selects', {
  text: 'Water (°C) Sensor (kΩ)\n20 12.5\n40 5.3\n60 2.5\nModel Fuse (A)\nKB-30 16\nKB-45 25',
  suppliedTexts: ['the sensor reads 2.5 kΩ'],
  accepted: [
    'At 40°C the sensor should be 5.3 kΩ.',
    'Expect 12.5 kΩ at 20°C and 2.5 kΩ at 60°C.',
    'You measured 2.5 kΩ, but at 40°C it should be 5.3 kΩ.',
    'The KB-45 takes a 25 A fuse.',
  ],
  rejected: [
    'At 40°C the sensor should be 12.5 kΩ.',
    'Expect 12.5 kΩ at 60°C and 2.5 kΩ at 20°C.',
    'The KB-45 takes a 16 A fuse.',
  ],
});

describeValueCases('rows under a shared heading', {
  text: 'Tighten the steel anchor bolts evenly.\nM12 55 N·m\nM16 140 N·m',
  accepted: ['Tighten the M16 steel anchor bolts evenly to 140 N·m.'],
  rejected: ['Tighten the M16 steel anchor bolts evenly to 55 N·m.'],
});

describeValueCases('sentences that wrap before a value', {
  text: 'Wire the float to terminals 6 and\n7 of the base. Fit a 20 mm drain hose at or below\n900 mm. Soak the basket 2--4 minutes, rinse 9 minutes.',
  accepted: [
    'Wire the float to terminals 6 and 7.',
    'Fit the drain hose at 900 mm.',
    'Soak the basket 2 to 4 minutes.',
  ],
  rejected: ['Soak the basket 2 to 9 minutes.'],
});

describeValueCases('columns with opposite names', {
  text: 'Setting Minimum Maximum\nWater pressure 2 bar 6 bar\nHardness (ppm) 35 120\nBurner High fire Low fire\nNozzle 14 mbar\n(1400 Pa)\n8 mbar\n(800 Pa)',
  accepted: [
    'The maximum water pressure is 6 bar.',
    'The water pressure is 2 to 6 bar.',
    'Hardness must be at least 35 ppm.',
    'The nozzle gets 14 mbar on high fire and 8 mbar on low fire.',
  ],
  rejected: [
    'The maximum water pressure is 2 bar.',
    'Hardness must be at least 120 ppm.',
    'The nozzle gets 14 mbar on low fire.',
  ],
});

describeValueCases('parts with opposite names', {
  text: 'E1 1 flash High-pressure switch open Clean the condenser coil and check the fan. The\nswitch opens at 610 psig.\nThe indoor fan motor draws 2.4 A.\nLiquid line 3/8 in.\nThe inlet and outlet valves take 30 N·m.\nSupply air sensor\nReturn air sensor\nBoth sensors measure 10 kΩ.',
  accepted: [
    'The high-pressure switch opens at 610 psig.',
    'Low airflow makes the switch open at 610 psig.',
    'Unlike the low-pressure switch the high-pressure switch opens at 610 psig.',
    'Expect the indoor fan to draw 2.4 A.',
    'The inlet valve takes 30 N·m.',
    'The supply air sensor measures 10 kΩ.',
  ],
  rejected: [
    'The likely cause is a low refrigerant charge that opens the low-pressure switch at 610 psig.',
    'A leak that trips the low pressure switch is shown as E1.',
    'With clean blades, expect the outdoor fan to pull roughly 2.4 A.',
    'Braze in a new vapor line of 3/8 in. copper.',
  ],
});

for (const [name, separator] of [
  ['one line', ' '],
  ['a line break before each value', '\n'],
]) {
  describeValueCases(`prose with ${name}`, {
    text: 'Short cycling is most often caused by a low refrigerant charge that opens the low-pressure switch at 50 psig. Connect gauges and confirm subcooling of 8 to 12 °F. If head pressure approaches 610 psig, clean the condenser coil. With a clean exchanger the return temperature settles near 70 °C. The boiler locks out on reaching 95 °C, and must be reset. The coil resistance of the gas valve is 40 ohms when cold. The igniter element should be 90 ohms when cold.'.replace(
      / (?=\d)/g,
      separator,
    ),
    accepted: [
      'The likely cause is a low refrigerant charge that opens the low-pressure switch at 50 psig.',
      'Clean the condenser coil if head pressure nears 610 psig.',
      'The return temperature settles near 70 °C.',
      'The igniter element should be 90 ohms.',
    ],
    rejected: [
      'The likely cause is a low refrigerant charge that opens the low-pressure switch at 610 psig.',
      'If head pressure approaches 50 psig, clean the condenser coil.',
      'The return temperature settles near 95 °C.',
      'The coil resistance of the gas valve is 90 ohms.',
      'The igniter element should be 40 ohms.',
    ],
  });
}

describeValueCases('the direction of a limit', {
  text: 'Replace the capacitor if it bulges or reads more than 6% below\nits rating.\nMeasure R to C: at least 20 V.\nThe oil temperature must not exceed 95 °C.\nIf the insulation resistance is above 2 MΩ, the motor is good.\nRestricted valve: superheat is above 25 °F.',
  accepted: [
    'If it is more than 6% below its rating, replace it.',
    'Fit a new one when the meter shows over 6% under the label.',
    'The capacitor should be less than 6% below its rating.',
    'With the meter on it, if it is less than 6% off the label, it is fine.',
    'If R to C is below 20 V, look at the transformer.',
    'R to C should be no less than 20 V.',
    'Keep the oil below 95 °C.',
    'If the oil is above 95 °C, stop the machine.',
    'If the insulation resistance is below 2 MΩ, dry out and rewind the stator windings.',
    'Once the repair is finished, superheat should be below 25 °F.',
  ],
  rejected: [
    'If it is less than 6% below its rating, replace it.',
    'Fit a new one when the meter shows more than 6% above the label.',
    'Fit a new one if the meter does not show more than 6% below the label.',
    'The transformer output should stay under 20 V.',
    'The transformer must deliver no more than 20 V.',
    'Make sure that the sump stays above 95 °C while running.',
    'When the megger shows less than 2 MΩ, the windings are fine.',
  ],
});

describeValueCases('a quantity in the unit of another', {
  text: 'Temperature rise 35 to 65 °F\nSensor 10 kΩ at 77 °F\nDraft 0.5 in.\nOverload 150%\nCoil 24 V',
  accepted: [
    'The resistance at 77 °F is 10 kΩ.',
    'The sensor resistance should be 10k.',
    'The draft pressure is 0.5 in.',
    'The overload current is 150%.',
  ],
  rejected: [
    'The suction pressure should be 35 to 65 °F.',
    'Expect a coil current of about 24 V.',
  ],
});

describeValueCases('ranges, tolerances and conversions', {
  text: 'Purge for 4 to 7 minutes. The timer ends at 25 minutes.\nStage A 80 psi (5.5 bar) ±4 psi\nStage B 145 psi (10 bar) ±9 psi',
  accepted: [
    'Purge for 4-7 minutes.',
    '80 ± 4 psi',
    '145 psi, give or take 9 psi',
    '10 bar (145 psi)',
    '80 psi (552 kPa)',
    'The stage must hold within 4 psi.',
  ],
  rejected: [
    'Allow 4 to 25 minutes.',
    'Purge for 7 to 7 minutes.',
    '80 ± 9 psi',
    '80 psi (10 bar)',
    'Set the stage to 4 psi.',
  ],
});

describeValueCases('terminal and part numbers', {
  text: '3. Connect the room sensor to terminals 11 and 12, as in Figure 4.\nThe alarm relay is on terminal No. 15.\nDoor gasket 704118\nDoor hinge 704263',
  accepted: [
    'Wire the room sensor to pin 12.',
    'Measure at terminal 15.',
    'Order 704118 for a new door gasket.',
  ],
  rejected: [
    'Measure at terminal 3.',
    'Measure between terminals 11 and 4.',
    'Wire the room sensor to terminal 15.',
    'Wire the room sensor to terminals 11 and 15.',
    'Order 704263 for a new door gasket.',
  ],
});

it('compares a value with the distractors in every cited passage', () => {
  const passages = [
    { text: 'The relief valve lifts at 90 psi.' },
    { text: 'Precharge the tank to 28 psi.' },
  ];
  assert.deepEqual(
    listUnverifiedValues('The relief valve lifts at 28 psi.', passages),
    ['28 psi'],
  );
});

it('takes the name of a value from a distant section title', () => {
  const text = `${'Wipe it dry.\n'.repeat(40)}Adjust to 45 psi.\nThe bypass regulator bursts at 300 psi.`;
  const sentence = 'Set the bypass regulator to 45 psi.';
  assert.deepEqual(listUnverifiedValues(sentence, [{ text }]), ['45 psi']);
  assert.deepEqual(
    listUnverifiedValues(sentence, [
      { text, sectionTitle: 'Bypass regulator' },
    ]),
    [],
  );
});
