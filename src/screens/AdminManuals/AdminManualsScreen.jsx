const AdminManualsScreen = () => null;

export default AdminManualsScreen;
