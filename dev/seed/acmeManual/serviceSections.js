export const SERVICE_SECTIONS = [
  {
    title: 'Electrical service procedures',
    blocks: [
      { heading: 'Testing and replacing the run capacitor' },
      {
        warning:
          'Lock out all power and discharge the capacitor before you touch its terminals.',
      },
      {
        paragraph:
          'Tools: multimeter with a capacitance range, 5/16 in. nut driver, insulated pliers, discharge resistor.',
      },
      {
        steps: [
          'Open the disconnect and remove the control box cover.',
          'Discharge the capacitor, then label and remove its wires.',
          'Measure C to HERM (45 µF) and C to FAN (5 µF).',
          'Replace the capacitor if it bulges or reads more than 6% below its rating.',
          'Reconnect the wires, refit the cover and restore power.',
          'Confirm that the compressor draws no more than 21.8 A.',
        ],
      },
      { heading: 'Replacing the contactor' },
      {
        warning:
          'The line side of the contactor stays live until the disconnect is open. Confirm 0 V first.',
      },
      {
        paragraph: 'Tools: multimeter, 1/4 in. nut driver, torque screwdriver.',
      },
      {
        steps: [
          'Label and remove the line, load and coil wires.',
          'Measure the coil. A good coil reads 10 to 20 ohms.',
          'Mount the new contactor and tighten the lugs to 25 in-lb.',
          'Restore power and confirm less than 0.5 V across the closed contacts.',
        ],
      },
    ],
  },
  {
    title: 'Refrigeration service procedures',
    blocks: [
      { heading: 'Checking and adjusting the refrigerant charge' },
      {
        warning:
          'Liquid refrigerant causes frostbite. Wear gloves and safety glasses, and never vent refrigerant.',
      },
      {
        paragraph:
          'Tools: R-410A manifold gauges, clamp thermometer, leak detector, refrigerant scale.',
      },
      {
        steps: [
          'Run the unit in cooling for 15 minutes with clean filters and all panels fitted.',
          'Connect the gauges and clamp the thermometer to the liquid line.',
          'Subtract the line temperature from the saturation temperature to get subcooling.',
          'If subcooling is below 8 °F, find and repair the leak, then add liquid in 2 oz steps.',
          'If subcooling is above 12 °F, recover refrigerant.',
          'Remove the gauges, refit the service caps and test them for leaks.',
        ],
      },
      { heading: 'Cleaning the condenser coil' },
      {
        warning:
          'The fan can start without notice and the fins are sharp. Lock out power and wear gloves.',
      },
      { paragraph: 'Tools: garden hose, non-acid coil cleaner, fin comb.' },
      {
        steps: [
          'Remove the top grille and brush off loose debris.',
          'Apply the cleaner and wait 10 minutes.',
          'Rinse from the inside outward at less than 100 psi.',
          'Straighten bent fins and refit the grille.',
        ],
      },
    ],
  },
  {
    title: 'Maintenance schedule',
    blocks: [
      {
        paragraph:
          'Shorten these intervals near kitchens, cottonwood trees or the coast.',
      },
      {
        columnWidths: [2, 5],
        rows: [
          'Interval | Task',
          'Every 3 months | Replace the air filters. Inspect the blower belt.',
          'Every spring | Wash both coils. Flush the condensate drain and fill its trap with water.',
          'Every spring | Tighten electrical connections. Record voltage and current.',
          'Every autumn | Inspect the heat exchanger, burners, igniter and flue hood.',
          'Every autumn | Measure the manifold pressure and the temperature rise.',
          'Every 2 years | Replace the blower belt. Lubricate the economizer linkage.',
        ],
      },
    ],
  },
  {
    title: 'Parts list',
    blocks: [
      {
        paragraph:
          'Give the full model and serial number from the nameplate when you order.',
      },
      {
        columnWidths: [2, 5, 1],
        rows: [
          'Part number | Description | Qty',
          'CAP-4505-440 | Dual run capacitor, 45/5 µF, 440 V | 1',
          'CON-2P40-24 | Contactor, 2 pole, 40 A, 24 V coil | 1',
          'CMP-48S-410 | Scroll compressor, R-410A | 1',
          'MTR-CF25-230 | Condenser fan motor, 1/4 hp | 1',
          'MTR-BL75-230 | Indoor blower motor, 3/4 hp | 1',
          'MTR-IND-230 | Inducer motor assembly | 1',
          'PSW-HP610 | High-pressure switch | 1',
          'PSW-LP050 | Low-pressure switch | 1',
          'TXV-48-410 | Thermostatic expansion valve | 1',
          'DRY-163S | Liquid line filter drier | 1',
          'PCB-RT48-02 | Control board | 1',
          'TRF-40VA-24 | Control transformer, 40 VA | 1',
          'GSV-2435 | Gas valve, natural gas | 1',
          'IGN-SP18 | Spark igniter | 1',
          'FLS-0420 | Flame sensor | 1',
          'SEN-10K-SA | Supply air sensor | 1',
          'BLT-AX38 | Blower belt | 1',
          'FLT-16252 | Pleated air filter, 16 x 25 x 2 in. | 2',
        ],
      },
    ],
  },
];
