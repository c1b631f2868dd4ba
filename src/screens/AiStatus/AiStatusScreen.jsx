const AiStatusScreen = () => null;

export default AiStatusScreen;
