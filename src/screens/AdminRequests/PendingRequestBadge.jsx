const PendingRequestBadge = () => null;

export default PendingRequestBadge;
