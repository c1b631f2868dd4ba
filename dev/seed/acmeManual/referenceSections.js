export const REFERENCE_SECTIONS = [
  {
    title: 'Safety',
    blocks: [
      {
        paragraph:
          'Only trained and qualified technicians may service this unit. Read this section before you remove any panel, and follow all local codes.',
      },
      {
        warning:
          'Electric shock can cause injury or death. Open the disconnect, then lock out and tag out all power before servicing. Confirm 0 V with a meter.',
      },
      {
        warning:
          'Capacitors hold a charge after power is removed. Discharge each capacitor through a 20,000 ohm, 5 W resistor before you touch its terminals.',
      },
      {
        warning:
          'R-410A is under high pressure and causes frostbite. Wear safety glasses and gloves. Recover all refrigerant before you open the circuit or apply heat.',
      },
      { heading: 'If you smell gas' },
      {
        steps: [
          'Close the manual gas shutoff valve outside the unit.',
          'Do not operate any switch or create a spark.',
          'Leave the area and call the gas supplier.',
        ],
      },
      { heading: 'Working on the roof' },
      {
        paragraph:
          'Use fall protection within 15 ft of an unguarded edge. Secure removed panels against wind. Never bypass a pressure switch, limit switch or rollout switch.',
      },
    ],
  },
  {
    title: 'Specifications',
    blocks: [
      {
        paragraph:
          'The RT-48 is a 4 ton packaged rooftop unit with electric cooling and gas heat. Where the nameplate differs from this page, the nameplate applies.',
      },
      { heading: 'Electrical data' },
      {
        columnWidths: [3, 2],
        rows: [
          'Item | Value',
          'Power supply | 208/230 V, 1 phase, 60 Hz',
          'Permitted voltage range | 197 to 253 V',
          'Minimum circuit ampacity | 32 A',
          'Maximum fuse or breaker | 50 A',
          'Compressor rated load (RLA) | 21.8 A',
          'Compressor locked rotor (LRA) | 117 A',
          'Dual run capacitor | 45/5 µF, 440 V',
        ],
      },
      { heading: 'Refrigeration data' },
      {
        columnWidths: [3, 2],
        rows: [
          'Item | Value',
          'Factory refrigerant charge | 7 lb 8 oz of R-410A',
          'Subcooling | 8 to 12 °F',
          'Superheat | 10 to 15 °F',
          'High-pressure switch | Opens 610 psig, closes 420 psig',
          'Low-pressure switch | Opens 50 psig, closes 95 psig',
        ],
      },
      { heading: 'Heating and airflow data' },
      {
        columnWidths: [3, 2],
        rows: [
          'Item | Value',
          'Manifold pressure, natural gas | 3.5 in. w.c.',
          'Temperature rise | 35 to 65 °F',
          'Nominal airflow | 1,600 cfm',
          'Air filters | Two, 16 x 25 x 2 in.',
        ],
      },
    ],
  },
  {
    title: 'Sequence of operation',
    blocks: [
      { heading: 'Cooling' },
      {
        paragraph:
          'The thermostat connects R to Y and G. The control board starts the indoor blower and, if both pressure switches are closed, energizes the contactor with 24 V. The compressor and the condenser fan start together. When the thermostat is satisfied, the blower runs for another 60 seconds and a 5 minute restart delay begins.',
      },
      { heading: 'Heating' },
      {
        steps: [
          'The thermostat connects R to W and the inducer motor starts.',
          'The draft switch closes and a 30 second purge begins.',
          'The spark igniter and the gas valve are energized for up to 7 seconds.',
          'The flame sensor proves the flame. The blower starts 45 seconds later.',
          'After three failed trials for ignition, the board locks out for 1 hour.',
        ],
      },
      { heading: 'Continuous fan' },
      {
        paragraph:
          'With the thermostat fan switch at ON, the blower runs at cooling speed. A call for heat takes priority and changes the blower to heating speed.',
      },
    ],
  },
  {
    title: 'Wiring diagram',
    isRotated: true,
    blocks: [
      { heading: 'Power circuit, 208/230 V' },
      {
        rails: ['L1', 'L2'],
        rungs: [
          'BLK | Contactor C1 | Capacitor HERM | Compressor',
          'BRN | Contactor C1 | Capacitor FAN | Condenser fan motor',
          'RED | Blower relay K1 | Indoor blower motor',
        ],
      },
      { heading: 'Control circuit, 24 V' },
      {
        rails: ['R', 'C'],
        rungs: [
          'YEL | Thermostat Y | High-pressure switch | Low-pressure switch | Contactor coil',
          'WHT | Thermostat W | Limit switch | Rollout switch | Gas valve',
          'GRN | Thermostat G | Blower relay coil',
        ],
      },
      {
        paragraph:
          'A 3 A blade fuse on the control board protects the 24 V transformer. Use copper conductors only.',
      },
    ],
  },
];
