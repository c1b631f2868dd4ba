const ManualPane = () => null;

export default ManualPane;
