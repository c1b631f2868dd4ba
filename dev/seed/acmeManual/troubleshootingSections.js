const buildCauseTable = (...rows) => ({
  columnWidths: [2, 5],
  rows: ['Probable cause | Check and remedy', ...rows],
});

export const TROUBLESHOOTING_SECTIONS = [
  {
    title: 'Fault codes',
    blocks: [
      {
        paragraph:
          'The control board shows the active fault on its display and flashes the red status LED. To clear a lockout, correct the cause and remove power for 30 seconds.',
      },
      {
        columnWidths: [1, 1.5, 3, 6],
        rows: [
          'Code | LED | Fault | Action',
          'E1 | 1 flash | High-pressure switch open | Clean the condenser coil and check the condenser fan. The switch opens at 610 psig.',
          'E2 | 2 flashes | Low-pressure switch open | Check for a refrigerant leak, dirty filters or a frozen evaporator. The switch opens at 50 psig.',
          'E3 | 3 flashes | Draft switch open | Check the inducer motor, the switch hose and the flue outlet for blockage.',
          'E4 | 4 flashes | Limit switch open | Replace dirty filters and check the blower. Confirm a temperature rise of 35 to 65 °F.',
          'E5 | 5 flashes | Ignition lockout | Check the gas supply and the 1/8 in. igniter gap. Clean the flame sensor.',
          'E6 | 6 flashes | Rollout switch open | Inspect the heat exchanger for cracks or soot before you reset the switch by hand.',
          'E7 | 7 flashes | Supply air sensor fault | Measure the sensor: 10,000 ohms at 77 °F. Replace it if it is open or shorted.',
          'E8 | 8 flashes | Low control voltage | Measure R to C: at least 20 V. On a 208 V supply, move the transformer tap.',
        ],
      },
    ],
  },
  {
    title: 'Cooling troubleshooting',
    blocks: [
      { heading: 'Compressor short cycling' },
      {
        paragraph:
          'Compressor short cycling is most often caused by a low refrigerant charge that opens the low-pressure switch at 50 psig. Connect gauges and confirm subcooling of 8 to 12 °F. If head pressure approaches 610 psig, clean the condenser coil. If both pressures are normal, test the run capacitor and replace it when it is more than 6% below its rating.',
      },
      { heading: 'Compressor does not start' },
      buildCauseTable(
        'Restart delay active | Wait 5 minutes after the last run.',
        'Failed run capacitor | The compressor hums, then trips its overload. Replace the capacitor.',
        'Burnt contactor | With 24 V at the coil, the contacts must close. Replace a pitted contactor.',
      ),
      { heading: 'Insufficient cooling' },
      buildCauseTable(
        'Dirty air filters | Replace both filters. Expect a 16 to 22 °F drop across the evaporator.',
        'Refrigerant leak | Find and repair the leak, evacuate, then weigh in the charge.',
        'Economizer stuck open | Check the damper linkage and the actuator.',
      ),
      { heading: 'Evaporator coil freezes' },
      buildCauseTable(
        'Low airflow | Check the filters, the blower wheel and the supply dampers.',
        'Restricted expansion valve | Superheat is above 25 °F with normal subcooling. Replace the valve and the filter drier.',
      ),
    ],
  },
  {
    title: 'Heating troubleshooting',
    blocks: [
      {
        warning:
          'A cracked heat exchanger can release carbon monoxide into the building. Shut off the gas and do not run the heat until it is replaced.',
      },
      { heading: 'Burners do not light' },
      buildCauseTable(
        'No gas supply | Open the shutoff valve. Inlet pressure must be 5 to 13 in. w.c.',
        'No spark | Set the igniter gap to 1/8 in. Replace an igniter with cracked ceramic.',
        'Inducer does not run | Check for 230 V at the motor. Replace a seized motor.',
      ),
      { heading: 'Burners light, then go out' },
      buildCauseTable(
        'Dirty flame sensor | Clean the rod with steel wool. Flame current must be at least 2 µA.',
        'Poor ground | Tighten the green wire between the burner box and the control board.',
      ),
      { heading: 'Blower is noisy' },
      buildCauseTable(
        'Loose or worn belt | Adjust to 1/2 in. deflection at mid-span. Replace a glazed belt.',
        'Worn bearings | Replace the motor if the shaft has radial play.',
      ),
    ],
  },
];
