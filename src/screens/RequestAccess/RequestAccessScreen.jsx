const RequestAccessScreen = () => null;

export default RequestAccessScreen;
