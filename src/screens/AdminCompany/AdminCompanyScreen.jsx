const AdminCompanyScreen = () => null;

export default AdminCompanyScreen;
