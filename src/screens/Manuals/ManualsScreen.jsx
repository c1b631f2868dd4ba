const ManualsScreen = () => null;

export default ManualsScreen;
