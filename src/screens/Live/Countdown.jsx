import { LIVE_LIMITS } from '@sightglass/domain/realtime/protocol';
import { useEffect, useState } from 'react';
import tw from 'twrnc';
import Chip from '../../components/Chip.jsx';

const WARNING_SECONDS = 60;

/** The time left in a live session. `endTime` is null until the session has started. */
const Countdown = ({ endTime }) => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const remainingMs = Math.min(
    (endTime ?? Infinity) - now,
    LIVE_LIMITS.durationMs,
  );
  const seconds = Math.max(0, Math.floor(remainingMs / 1000));
  return (
    <Chip
      role="timer"
      icon="timer-outline"
      tone={seconds < WARNING_SECONDS ? 'danger' : 'neutral'}
      label={`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')} left`}
      style={tw`self-center min-w-28`}
    />
  );
};

export default Countdown;
