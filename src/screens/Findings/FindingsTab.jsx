const FindingsTab = () => null;

export default FindingsTab;
