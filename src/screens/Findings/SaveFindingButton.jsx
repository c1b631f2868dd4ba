const SaveFindingButton = () => null;

export default SaveFindingButton;
