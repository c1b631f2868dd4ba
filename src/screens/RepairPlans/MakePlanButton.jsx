const MakePlanButton = () => null;

export default MakePlanButton;
