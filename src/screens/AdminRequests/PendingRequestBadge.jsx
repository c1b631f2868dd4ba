import CountBadge from '../../components/CountBadge.jsx';
import { useServerPage } from '../../hooks/useServerPage.js';

const PendingRequestBadge = () => (
  <CountBadge
    count={
      useServerPage('/access-requests', { isPolled: true }).data?.totalCount
    }
  />
);

export default PendingRequestBadge;
