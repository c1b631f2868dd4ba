const RepairPlanScreen = () => null;

export default RepairPlanScreen;
