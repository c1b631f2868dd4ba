const INTERRUPT_HINT = 'Tap anywhere to interrupt';

/** How each phase of a voice or live session is shown. */
export const PHASE_LABELS = {
  connecting: { icon: 'access-point', label: 'Connecting', hint: 'One moment' },
  reconnecting: {
    icon: 'cloud-off-outline',
    label: 'Needs connection',
    hint: 'Reconnecting. Your conversation is saved.',
  },
  listening: {
    icon: 'microphone',
    label: 'Listening',
    hint: 'Go ahead and speak',
  },
  hearing: {
    icon: 'microphone',
    label: 'Listening',
    hint: 'Pause when you are done',
  },
  thinking: { icon: 'creation', label: 'Thinking', hint: INTERRUPT_HINT },
  speaking: { icon: 'volume-high', label: 'Speaking', hint: INTERRUPT_HINT },
  paused: { icon: 'pause', label: 'Paused', hint: 'The microphone is off' },
  ended: {
    icon: 'microphone-off',
    label: 'Stopped',
    hint: 'The microphone is off',
  },
};
