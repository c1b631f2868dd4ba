const AdminRequestsScreen = () => null;

export default AdminRequestsScreen;
