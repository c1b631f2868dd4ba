import tw from 'twrnc';
import EmptyState from '../../components/EmptyState.jsx';
import LoadingState from '../../components/LoadingState.jsx';
import Notice from '../../components/Notice.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollColumn from '../../components/ScrollColumn.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { useRecord } from '../../hooks/useRecords.js';
import EstimateDocument from './customer/EstimateDocument.jsx';
import EstimateEditor from './editor/EstimateEditor.jsx';
import EstimateLayout from './EstimateLayout.jsx';
import EstimateNotices from './EstimateNotices.jsx';
import StatusActions from './StatusActions.jsx';

const ReadOnlyEstimate = ({ estimate }) => {
  const { isWide } = useLayout();
  return (
    <EstimateLayout estimate={estimate}>
      <ScrollColumn tabIndex={0} contentStyle={tw`max-w-220 gap-3`}>
        <EstimateNotices estimate={estimate} />
        <Notice
          tone="neutral"
          icon="lock-outline"
          message="This estimate is read-only. Duplicate it to make changes."
        />
        {!isWide && <StatusActions estimate={estimate} />}
        <EstimateDocument estimate={estimate} />
      </ScrollColumn>
    </EstimateLayout>
  );
};

const EstimateScreen = ({ route, navigation }) => {
  const { record, isLoading } = useRecord('estimates', route.params.estimateId);
  const Content =
    record?.status === 'draft' ? EstimateEditor : ReadOnlyEstimate;
  return (
    <Screen title={`Estimate ${record?.number ?? ''}`.trim()}>
      {isLoading && <LoadingState />}
      {record && <Content key={record.id} estimate={record} />}
      {!isLoading && !record && (
        <EmptyState
          icon="file-remove-outline"
          title="This estimate was deleted"
          action={{ label: 'Go back', onPress: () => navigation.pop() }}
        />
      )}
    </Screen>
  );
};

export default EstimateScreen;
