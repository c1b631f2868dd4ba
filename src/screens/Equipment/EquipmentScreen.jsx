const EquipmentScreen = () => null;

export default EquipmentScreen;
