const EstimatesTab = () => null;

export default EstimatesTab;
