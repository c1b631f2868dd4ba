const AdminUsersScreen = () => null;

export default AdminUsersScreen;
