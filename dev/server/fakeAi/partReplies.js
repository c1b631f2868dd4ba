/** One part number is on the label, one only in the Acme manual, and the last candidate has none. */
export const createPartReplies = () => ({
  readPartLabel: async () => ({
    name: 'Dual run capacitor',
    labelText: 'ACME P/N CAP-4505-440 45/5 µF ±5% 440 VAC 50/60 Hz',
  }),

  identifyPart: async () => ({
    candidates: [
      {
        name: 'Dual run capacitor, 45/5 µF, 440 V',
        manufacturer: 'Acme',
        mpn: 'CAP-4505-440',
        confidence: 0.92,
      },
      {
        name: 'Liquid line filter drier',
        manufacturer: 'Acme',
        mpn: 'DRY-163S',
        confidence: 0.21,
      },
      { name: 'Start capacitor', manufacturer: '', mpn: '', confidence: 0.14 },
    ],
  }),
});
