import AppText from '../../components/AppText.jsx';
import Chip from '../../components/Chip.jsx';
import ListCard from '../../components/ListCard.jsx';

const ROLES = {
  chat: {
    title: 'Chat',
    icon: 'message-text-outline',
    impact: 'Without it there are no answers or repair plans.',
  },
  vision: {
    title: 'Vision',
    icon: 'eye-outline',
    impact: 'Without it photos, nameplates and Live cannot be read.',
  },
  embedding: {
    title: 'Embedding',
    icon: 'book-search-outline',
    impact: 'Without it manuals are searched by their words only.',
  },
  rerank: {
    title: 'Reranker',
    icon: 'sort-variant',
    impact: 'Without it the best page comes first less often.',
  },
  transcription: {
    title: 'Transcription',
    icon: 'microphone-outline',
    impact: 'Without it technicians cannot ask by voice.',
  },
  speech: {
    title: 'Speech',
    icon: 'volume-high',
    impact: 'Without it replies are not spoken.',
  },
};

const STATUSES = {
  answering: { label: 'Answering', tone: 'success' },
  failing: { label: 'Not answering', tone: 'danger' },
  not_configured: { label: 'Not set up', tone: 'neutral' },
};

const ModelRoleCard = ({
  result: { role, model, status, latencyMs, reason },
}) => {
  const { title, icon, impact } = ROLES[role];
  const isAnswering = status === 'answering';
  return (
    <ListCard
      role="group"
      aria-label={title}
      icon={icon}
      tone={STATUSES[status].tone}
      title={title}
      subtitle={model}
      trailingText={isAnswering && `${latencyMs.toLocaleString('en-US')} ms`}
    >
      <Chip {...STATUSES[status]} />
      {reason && <AppText color="error">{reason}</AppText>}
      {!isAnswering && <AppText color="muted">{impact}</AppText>}
    </ListCard>
  );
};

export default ModelRoleCard;
