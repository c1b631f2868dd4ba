import tw from 'twrnc';
import Notice from '../../components/Notice.jsx';
import ResourceState from '../../components/ResourceState.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollColumn from '../../components/ScrollColumn.jsx';
import { useServerResource } from '../../hooks/useServerResource.js';
import { formatCount, formatDayAndTime } from '../../utils/formatting.js';
import ModelRoleCard from './ModelRoleCard.jsx';

function summarizeResults(results) {
  const failingCount = results.filter(
    result => result.status === 'failing',
  ).length;
  return failingCount > 0
    ? {
        tone: 'danger',
        icon: 'alert-circle-outline',
        title: `${formatCount(failingCount, 'model is', 'models are')} not answering`,
      }
    : {
        tone: 'success',
        icon: 'check-circle-outline',
        title: 'Every model that is set up answers',
      };
}

const AiStatusScreen = () => {
  const resource = useServerResource('/ai/status');
  return (
    <Screen title="AI status">
      <ResourceState resource={resource}>
        {({ items, checkedAt }) => (
          <ScrollColumn contentStyle={tw`gap-3`}>
            <Notice
              {...summarizeResults(items)}
              message={`Last check: ${formatDayAndTime(checkedAt)}`}
              action={{
                label: 'Check again',
                icon: 'refresh',
                onPress: () => resource.refetch().unwrap(),
              }}
            />
            {items.map(result => (
              <ModelRoleCard key={result.role} result={result} />
            ))}
          </ScrollColumn>
        )}
      </ResourceState>
    </Screen>
  );
};

export default AiStatusScreen;
