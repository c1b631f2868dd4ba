const DraftEstimateButton = () => null;

export default DraftEstimateButton;
