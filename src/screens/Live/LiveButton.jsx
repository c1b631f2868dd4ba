const LiveButton = () => null;

export default LiveButton;
