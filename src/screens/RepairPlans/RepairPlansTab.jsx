const RepairPlansTab = () => null;

export default RepairPlansTab;
