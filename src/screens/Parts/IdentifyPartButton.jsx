const IdentifyPartButton = () => null;

export default IdentifyPartButton;
