const PartsTab = () => null;

export default PartsTab;
