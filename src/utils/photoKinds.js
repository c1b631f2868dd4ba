/** `hint` and `guideAspectRatio` exist for the kinds that the Camera screen takes. */
export const PHOTO_KINDS = {
  component: {
    label: 'Component',
    hint: 'Show the fault and what is around it',
    guideAspectRatio: 4 / 3,
  },
  nameplate: {
    label: 'Nameplate',
    hint: 'Fill the frame with the nameplate and avoid glare',
    guideAspectRatio: 3 / 2,
  },
  part: {
    label: 'Part',
    hint: 'Turn the label or part number to the camera',
    guideAspectRatio: 1,
  },
  live_snapshot: { label: 'Live snapshot' },
};
