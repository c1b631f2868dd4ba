const AddToEstimateButton = () => null;

export default AddToEstimateButton;
