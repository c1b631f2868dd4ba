const LiveScreen = () => null;

export default LiveScreen;
