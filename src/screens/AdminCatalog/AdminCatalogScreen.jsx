const AdminCatalogScreen = () => null;

export default AdminCatalogScreen;
